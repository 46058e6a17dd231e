<!-- Drawn by scripts/icons.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android" android:width="24dp" android:height="24dp" android:viewportWidth="38" android:viewportHeight="38">
  <group android:translateX="-5" android:translateY="-5">
    <path android:pathData="M24 8c6 7.5 11 13.5 11 20a11 11 0 0 1-22 0c0-6.5 5-12.5 11-20z" android:strokeColor="#fff" android:strokeWidth="2.8" android:strokeLineCap="round" android:strokeLineJoin="round" />
    <path android:pathData="M16.5 29h3.5l2.5-5.5 3.5 10 2.2-4.5h3.3" android:strokeColor="#fff" android:strokeWidth="2.8" android:strokeLineCap="round" android:strokeLineJoin="round" />
  </group>
</vector>
