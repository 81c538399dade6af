<!-- Drawn by scripts/native/drawIcons.mts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="48dp" android:height="48dp"
  android:viewportWidth="76" android:viewportHeight="76">
  <group android:translateX="6" android:translateY="6">
    <path android:fillColor="#14161A" android:pathData="M-4 32a36 36 0 1 0 72 0a36 36 0 1 0 -72 0z" />
    <path android:fillColor="#FFFFFF" android:pathData="M5.5 19h53v3h-53z" />
    <path android:fillColor="#3DD6A0" android:pathData="M5.5 37a8 8 0 1 0 16 0a8 8 0 1 0 -16 0z" />
    <path android:fillColor="#FFC53D" android:pathData="M27.5 29h9a3.5 3.5 0 0 1 3.5 3.5v9a3.5 3.5 0 0 1 -3.5 3.5h-9a3.5 3.5 0 0 1 -3.5 -3.5v-9a3.5 3.5 0 0 1 3.5 -3.5z" />
    <path android:fillColor="#D92D35" android:pathData="M47.2 29h6.6l4.7 4.7v6.6l-4.7 4.7h-6.6l-4.7 -4.7v-6.6z" />
  </group>
</vector>
