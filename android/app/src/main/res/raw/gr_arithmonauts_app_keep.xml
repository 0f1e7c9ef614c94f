<?xml version="1.0" encoding="utf-8"?>
<!-- Clips are looked up by name, so the resource shrinker sees no reference to them. -->
<resources xmlns:tools="http://schemas.android.com/tools"
    tools:keep="@raw/el_*,@raw/en_*,@raw/music_*,@raw/effect_*" />
