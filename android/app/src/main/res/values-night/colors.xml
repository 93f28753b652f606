<!-- These mirror src/constants/colors.ts. -->
<resources>
    <color name="background">#0B1220</color>
    <color name="primary">#4ADE80</color>
</resources>
