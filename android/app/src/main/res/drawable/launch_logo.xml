<?xml version="1.0" encoding="utf-8"?>
<!-- The paths of assets/icon/mark.svg, 120 dp tall on the splash screen's canvas. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="230"
    android:viewportHeight="230">
    <group
        android:translateX="67"
        android:translateY="67">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M48 23a19 19 0 0 1 19 19v31a19 19 0 0 1 -38 0v-31a19 19 0 0 1 19 -19zM34 57v16a14 14 0 0 0 28 0v-16z" />
        <path
            android:pathData="M48 6v9M21.8 16.8l6.3 6.3M74.2 16.8l-6.3 6.3M11 43h9M76 43h9"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="5" />
    </group>
</vector>
