<!-- Drawn by scripts/icons.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android" android:width="108dp" android:height="108dp" android:viewportWidth="76" android:viewportHeight="76">
  <group android:translateX="14" android:translateY="14">
    <path android:pathData="M24 8c6 7.5 11 13.5 11 20a11 11 0 0 1-22 0c0-6.5 5-12.5 11-20z" android:fillColor="#fff" />
    <path android:pathData="M16.5 29h3.5l2.5-5.5 3.5 10 2.2-4.5h3.3" android:strokeColor="#0062CC" android:strokeWidth="2.2" android:strokeLineCap="round" android:strokeLineJoin="round" />
  </group>
</vector>
