const edit = (before, after) => ['miscutils/less.c', before, after];

// The last line is empty if the text ends with a newline.
const PRINT_AND_EXIT = `
    restore_tty();
    for (; i < max_fline || (i == max_fline && flines[i][0]); i++)
        print_ascii(flines[i]);
    exit_SUCCESS();
`;

/** BusyBox's less draws over the main screen, where the crown scrolls back and does not page. It also gives up under 20 columns. */
export const LESS_EDITS = [
    edit('static void restore_tty(void)\n{', 'static smallint on_alternate_screen;\n\nstatic void restore_tty(void)\n{'),
    edit('ndelay_off(kbd_fd);\n\tclear_line();', 'ndelay_off(kbd_fd);\n\tif (on_alternate_screen)\n\t\tprintf(ESC"[?1049l");\n\tfflush_all();'),
    edit(
        '\tmove_cursor(0, 0);\n\tfor (i',
        '\tif (!on_alternate_screen)\n\t\tprintf(ESC"[?1049h");\n\ton_alternate_screen = 1;\n\tmove_cursor(0, 0);\n\tfor (i',
    ),
    edit('\tbb_signals(BB_FATAL_SIGS, sig_catcher);', '\tbb_signals(BB_FATAL_SIGS, sig_catcher);\n\tdie_func = restore_tty;'),

    // git asks less to quit if the text fits one screen. That text has to be left on the main screen.
    edit('<= max_displayed_line)\n\t\t\tless_exit();', `<= max_displayed_line) {${PRINT_AND_EXIT}}`),

    edit('if (width < 20 || ', 'if (width < 12 || '),
    edit('if (width < 20)\n\t\t\t\twidth = 20;', 'if (width < 12)\n\t\t\t\twidth = 12;'),
];
