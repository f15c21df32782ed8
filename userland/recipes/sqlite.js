export const sqlite = {
    source: 'sqlite3',
    licences: ['LICENSE.md'],
    tools: {tcl: 'tclsh'},
    // These suit Debian's own tool chain, which has Lemon installed.
    skipPatches: /lempar|30-cross/,
    build: `
        make -f Makefile.linux-gcc TOP=. BCC=gcc OPTS=-DSQLITE_ENABLE_MATH_FUNCTIONS sqlite3.c
        $CC $CFLAGS -fPIC -shared -Wl,-soname,libsqlite3.so.0 -o "$OUT/lib/libsqlite3.so.0" sqlite3.c \\
            -DSQLITE_ENABLE_{FTS5,MATH_FUNCTIONS} -DHAVE_{FDATASYNC,LOCALTIME_R,USLEEP}
        ln -s libsqlite3.so.0 "$OUT/lib/libsqlite3.so"
        cp sqlite3.h "$OUT/include"
    `,
    packages: {
        libsqlite3: {description: 'SQLite database library', files: /^lib\/libsqlite3\.so\./},
    },
};
