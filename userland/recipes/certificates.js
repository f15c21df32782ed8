export const certificates = {
    source: 'ca-certificates',
    licences: ['debian/copyright'],
    portable: true,
    tools: {'python3-cryptography': '/usr/lib/python3/dist-packages/cryptography'},
    build: `
        cd mozilla
        python3 certdata2pem.py
        mkdir -p "$OUT/etc/ssl/certs"
        cat ./*.crt > "$OUT/etc/ssl/certs/ca-certificates.crt"
        ln -s certs/ca-certificates.crt "$OUT/etc/ssl/cert.pem"
    `,
    packages: {
        'ca-certificates': {description: "Mozilla's trusted certificate authorities", files: /^etc\/ssl\//},
    },
};
