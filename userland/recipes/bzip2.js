export const bzip2 = {
    source: 'bzip2',
    licences: ['LICENSE'],
    build: `
        $CC $CFLAGS -fPIC -shared -Wl,-soname,libbz2.so.1 -o "$OUT/lib/libbz2.so.1" {blocksort,bzlib,compress,crctable,decompress,huffman,randtable}.c
        ln -s libbz2.so.1 "$OUT/lib/libbz2.so"
        cp bzlib.h "$OUT/include"
    `,
    packages: {
        libbz2: {description: 'bzip2 compression library', files: /^lib\/libbz2\.so\./},
    },
};
