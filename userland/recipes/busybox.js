import {LESS_EDITS} from './less.js';

export const busybox = {
    source: 'busybox',
    licences: ['LICENSE'],
    inputs: ['recipes/busybox.applets', 'recipes/busybox.config'],
    // The editor's limit counts the newline and the terminator, so its own maximum falls short of 8,192 bytes.
    edits: [['libbb/Config.src', 'range 128 8192\n\tdefault 1024\n\tdepends on FEATURE_EDITING', 'default 1024\n\tdepends on FEATURE_EDITING'], ...LESS_EDITS],
    build: `
        export KCONFIG_NOTIMESTAMP=1
        make defconfig

        # The first value of an option wins: ours, then "off" for each applet that is not listed, then the default.
        grep -rhoP '^//applet:\\s*IF_\\K\\w+' --include='*.c' . | sort -u > all-applets
        grep -v '^#' "$USERLAND/recipes/busybox.applets" | tr 'a-z ' 'A-Z\\n' | sort -u > our-applets
        comm -23 all-applets our-applets | sed 's/.*/CONFIG_&=n/' | cat "$USERLAND/recipes/busybox.config" - .config |
            sed -E 's/^# (CONFIG_\\w+) is not set/\\1=n/' | awk -F= '/^CONFIG_/ && !seen[$1]++' > chosen
        mv chosen .config
        make oldconfig < <(yes '')

        make CROSS_COMPILE="$HOST-" busybox busybox.links
        cp busybox "$OUT/bin"
        while read -r applet; do ln -s busybox "$OUT/bin/\${applet##*/}"; done < busybox.links
    `,
    base: /^bin\//,
};
