<!-- Referenced by name in notifeeReminderScheduler.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="100"
    android:viewportHeight="100">
    <group
        android:pivotX="50"
        android:pivotY="50"
        android:rotation="10"
        android:scaleX="1"
        android:scaleY="1">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M50,3 C79.32,23.53 83.81,64.11 52.25,94.88 L52.25,74.98 L66.54,61.64 A2.25,2.25 0 0 0 63.46,58.36 L52.25,68.82 L52.25,32 A2.25,2.25 0 0 0 47.75,32 L47.75,52.57 L38.59,43.41 A2.25,2.25 0 0 0 35.41,46.59 L47.75,58.93 L47.75,94.88 C16.19,64.11 20.68,23.53 50,3 Z" />
    </group>
</vector>
