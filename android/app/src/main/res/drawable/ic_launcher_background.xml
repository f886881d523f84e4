<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient android:angle="270" android:startColor="#2B84F5" android:endColor="#0C3F9A" />
</shape>
