<resources>
  <color name="page">#0F1114</color>
  <color name="accent">#8FB0FF</color>
</resources>
