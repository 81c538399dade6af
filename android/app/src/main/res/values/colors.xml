<resources>
  <color name="sign">#14161A</color>
  <color name="page">#F6F4EF</color>
  <color name="accent">#1447C8</color>
</resources>
