// Input on its way to a terminal.
#ifndef WRIST_KEYBOARD_H
#define WRIST_KEYBOARD_H

#include "backlog.h"
#include "child.h"

#include <termios.h>

/** Start it as {0}. */
typedef struct {
    wrist_backlog backlog;
    cc_t last_key;
} wrist_keyboard;

/** Sends what the terminal takes now, and keeps the rest. */
void wrist_keyboard_type(wrist_keyboard *keyboard, const wrist_child *child, const char *bytes, size_t length);

/** Sends more of what was kept. */
void wrist_keyboard_resume(wrist_keyboard *keyboard, const wrist_child *child);

#endif
