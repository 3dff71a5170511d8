<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient android:angle="315" android:startColor="@color/header_start" android:endColor="@color/header_end" />
</shape>
