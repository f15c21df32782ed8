export const tzdata = {
    source: 'tzdata',
    licences: ['LICENSE'],
    portable: true,
    tools: {'libc-bin': '/usr/sbin/zic'},
    build: `
        zic -b slim -d "$OUT/share/zoneinfo" africa antarctica asia australasia europe northamerica southamerica etcetera backward
    `,
    base: /^share\/zoneinfo\//,
};
