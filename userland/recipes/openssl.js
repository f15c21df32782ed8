const LEFT_OUT = `
    afalgeng apps aria async bf camellia cast cmp cms comp ct docs dso dtls ec2m engine gost idea legacy md4 mdc2 module quic rc2 rc4 rfc3779
    seed siphash siv slh-dsa sm2 sm3 sm4 srp srtp ssl-trace ssl3 tests ts whirlpool`;

export const openssl = {
    source: 'openssl',
    licences: ['LICENSE.txt'],
    tools: {perl: '/usr/share/perl5'},
    // Debian's compiler has only glibc's libatomic, and none of these processors needs one.
    edits: [
        [
            'Configurations/10-main.conf',
            'inherit_from     => [ "linux-latomic" ],\n        asm_arch         => \'armv4\'',
            'inherit_from => [ "linux-generic32" ], asm_arch => \'armv4\'',
        ],
    ],
    build: `
        ./Configure "linux-\${ARCH/%arm/armv4}" --prefix="$PREFIX" --libdir=lib --openssldir="$PREFIX/etc/ssl" shared ${LEFT_OUT.replace(/\s+/g, ' no-')}

        # The default target would compile everything a second time, for static libraries.
        make build_generated
        make libcrypto.so libssl.so
        cp -a lib{crypto,ssl}.so* "$OUT/lib"
        mkdir "$OUT/include/openssl"
        cp include/openssl/*.h "$OUT/include/openssl"
    `,
    packages: {
        libssl: {description: 'TLS and cryptography libraries (OpenSSL)', depends: ['ca-certificates'], files: /^lib\/lib(ssl|crypto)\.so\./},
    },
};
