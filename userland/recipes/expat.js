// Python carries a copy of Expat, but only this one gets Debian's security updates.
export const expat = {
    source: 'expat',
    licences: ['expat/COPYING'],
    build: `
        cd expat/lib
        printf '#define %s\\n' 'BYTEORDER 1234' 'HAVE_GETRANDOM 1' 'XML_CONTEXT_BYTES 1024' 'XML_DTD 1' 'XML_GE 1' 'XML_NS 1' > expat_config.h
        $CC $CFLAGS -DNDEBUG -I. -fPIC -shared -Wl,-soname,libexpat.so.1,--no-undefined -o "$OUT/lib/libexpat.so.1" \\
            {random_getrandom,xcs,xmlparse,xmlrole,xmltok}.c
        ln -s libexpat.so.1 "$OUT/lib/libexpat.so"
        cp expat.h expat_config.h expat_external.h "$OUT/include"
    `,
    packages: {
        libexpat: {description: 'XML parsing library', files: /^lib\/libexpat\.so\./},
    },
};
