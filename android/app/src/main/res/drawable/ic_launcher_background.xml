<?xml version="1.0" encoding="utf-8"?>
<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient
        android:angle="315"
        android:centerColor="#4F62E2"
        android:endColor="#1573D0"
        android:startColor="#8146DD" />
</shape>
