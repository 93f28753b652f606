<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient
        android:angle="315"
        android:endColor="#064E3B"
        android:startColor="#15965A" />
</shape>
