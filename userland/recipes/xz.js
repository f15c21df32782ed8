export const xz = {
    source: 'xz-utils',
    licences: ['COPYING.0BSD'],
    build: `
        configure --disable-{dependency-tracking,nls,static,threads}
        make -C src/liblzma install
    `,
    packages: {
        liblzma: {description: 'XZ compression library', files: /^lib\/liblzma\.so\./},
    },
};
