export const readline = {
    source: 'readline',
    licences: ['COPYING'],
    needs: ['ncurses'],
    build: `
        configure --with-curses --disable-static bash_cv_termcap_lib=libncursesw bash_cv_wcwidth_broken=no bash_cv_func_sigsetjmp=present
        make install-shared SHLIB_LIBS=-lncursesw DESTDIR="$DESTDIR"
    `,
    packages: {
        readline: {description: 'Line editing library', depends: ['ncurses'], files: /^lib\/libreadline\.so\./},
    },
};
