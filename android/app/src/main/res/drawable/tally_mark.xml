<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="160"
    android:viewportHeight="160">
    <group android:translateX="30" android:translateY="30">
        <path
            android:pathData="M30 25V75M43.3 25V75M56.7 25V75M70 25V75M18 63L82 37"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="7" />
    </group>
</vector>
