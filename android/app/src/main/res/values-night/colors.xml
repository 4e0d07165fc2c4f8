<resources>
    <color name="accent">#60A5FA</color>
    <color name="page">#0F172A</color>
</resources>
