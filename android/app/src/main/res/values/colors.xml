<!-- Solarized on black, as the app's dark scheme. -->
<resources>
    <color name="face">#000000</color>
    <color name="surface">#002b36</color>
    <color name="text">#eee8d5</color>
    <color name="text_muted">#93a1a1</color>
    <color name="accent">#3d9fe4</color>
</resources>
