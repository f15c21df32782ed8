export const zlib = {
    source: 'zlib',
    licences: ['LICENSE'],
    build: `
        CHOST=$HOST ./configure --prefix="$PREFIX"
        make install
    `,
    packages: {
        zlib: {description: 'Deflate compression library', files: /^lib\/libz\.so\./},
    },
};
