<!-- Drawn by scripts/icons.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android" android:width="108dp" android:height="108dp" android:viewportWidth="48" android:viewportHeight="48">
  <group android:translateX="0" android:translateY="0">
    <path android:pathData="M0 0h48v48h-48z" android:fillColor="#0062CC" />
  </group>
</vector>
