<resources>
    <string name="app_name">Sorrel</string>
    <string name="health_rationale_title">How Sorrel uses your health data</string>
    <string name="health_rationale_message">Sorrel reads your steps to show your daily totals, award step badges and complete your walking goal. Your steps stay on this phone.\n\nSorrel reads your weight to add it to your weigh-ins, which are saved to your account. The pharmacy team can’t see them.\n\nSorrel never writes to Health Connect, and has no advertising or tracking. You can disconnect at any time in Settings.</string>
    <string name="health_rationale_close">Close</string>
</resources>
