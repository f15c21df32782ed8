#ifndef CHECK_H
#define CHECK_H

#include "wrist.h"

#include <errno.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>
#include <unistd.h>

#define CHECK(condition)                                                                                         \
    do {                                                                                                         \
        if (!(condition)) {                                                                                      \
            fprintf(stderr, "%s:%d: failed: %s (errno: %s)\n", __FILE__, __LINE__, #condition, strerror(errno)); \
            abort();                                                                                             \
        }                                                                                                        \
    } while (0)

/** Waits up to 30 seconds for the condition. */
#define EVENTUALLY(condition)                      \
    for (int tries_ = 0; !(condition); tries_++) { \
        CHECK(tries_ < 60000 && #condition);       \
        usleep(500);                               \
    }

/** Declares a test. sanitizers.test.js finds it by this line, and runs it in an empty folder. */
#define TEST(name)                                                  \
    static void name(void);                                         \
    __attribute__((constructor)) static void declare_##name(void) { \
        declare_test(#name, name);                                  \
    }                                                               \
    static void name(void)

void declare_test(const char *name, void (*run)(void));

/** The number of entries, less "." and "..". */
int count_entries(const char *folder);

bool exists(const char *path);

/** As root, becomes nobody, so that modes count. */
void give_up_root(void);

// faults.c, which the linker puts between the core and libc.

/** Lets `count` allocations and thread starts succeed, and fails the next one. -1 turns that off. */
void fail_after(int count);

/** Whether the failure asked for has happened. Turns it off. */
bool end_failing(void);

/** Makes writes to files fail with ENOSPC after `bytes` more. -1 turns that off. */
void fill_disk_after(long bytes);

/** Lets go of the lookups of "slow". */
void release_lookups(void);

#endif
