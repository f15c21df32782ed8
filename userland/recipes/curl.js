export const curl = {
    source: 'curl',
    licences: ['COPYING'],
    needs: ['openssl', 'zlib'],
    // It renames the library for Debian's second, GnuTLS build.
    skipPatches: /gnutls-build/,
    build: `
        configure --with-openssl --with-zlib --with-ca-bundle="$PREFIX/etc/ssl/certs/ca-certificates.crt" --without-ca-path \\
            --without-{brotli,libidn2,libpsl,nghttp2,zstd} \\
            --disable-{dependency-tracking,dict,docs,gopher,ldap,manual,ntlm,rtsp,smb,static,tftp}
        make -C lib install
        make -C src install
        make -C include install
    `,
    packages: {
        libcurl: {description: 'URL transfer library', depends: ['libssl', 'zlib'], files: /^lib\/libcurl\.so\./},
        curl: {description: 'URL transfer tool', depends: ['libcurl'], files: /^bin\/curl$/},
    },
};
