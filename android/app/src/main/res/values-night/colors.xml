<resources>
    <color name="surface">#171B26</color>
    <color name="accent">#A5B4FC</color>
</resources>
