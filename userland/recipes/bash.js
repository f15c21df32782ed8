export const bash = {
    source: 'bash',
    licences: ['COPYING'],
    needs: ['readline'],
    tools: {bison: 'bison'},
    edits: [['config-top.h', '"/etc/bash.bashrc"', '"/etc/shrc"']],
    // A cross build cannot run configure's probes, and their fallbacks switch off job control and process substitution.
    build: `
        configure --without-bash-malloc --disable-nls --with-curses --with-installed-readline CFLAGS_FOR_BUILD=-O0 \\
            ac_cv_rl_version=8.2 bash_cv_termcap_lib=libncursesw bash_cv_job_control_missing=present bash_cv_sys_named_pipes=present \\
            bash_cv_dev_fd=whacky bash_cv_dev_stdin=present bash_cv_getcwd_malloc=yes bash_cv_func_sigsetjmp=present \\
            bash_cv_printf_a_format=yes bash_cv_unusable_rtsigs=no bash_cv_wcontinued_broken=no bash_cv_wexitstatus_offset=8
        make bash TERMCAP_LIB=-lncursesw TERMCAP_DEP=
        cp bash "$OUT/bin"
    `,
    packages: {
        bash: {description: 'The GNU Bourne-Again shell', depends: ['ncurses', 'readline'], files: /^bin\/bash$/},
    },
};
