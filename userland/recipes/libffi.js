export const libffi = {
    source: 'libffi',
    licences: ['LICENSE'],
    tools: {autoconf: 'autoreconf', automake: 'automake', libtool: 'libtoolize', 'libltdl-dev': '/usr/share/aclocal/ltdl.m4'},
    build: `
        autoreconf --install
        configure --disable-{builddir,dependency-tracking,docs,multi-os-directory,static}
        make install
    `,
    packages: {
        libffi: {description: 'Foreign function interface library', files: /^lib\/libffi\.so\./},
    },
};
