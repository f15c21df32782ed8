// Small conveniences over the system's calls.
#ifndef WRIST_SYSTEM_H
#define WRIST_SYSTEM_H

#include "wrist.h"

#include <errno.h>

/** Repeats a call that a signal has interrupted. musl has no TEMP_FAILURE_RETRY. */
#define WRIST_RETRY(call)                          \
    __extension__({                                \
        __typeof__(call) result_;                  \
        do {                                       \
            result_ = (call);                      \
        } while (result_ == -1 && errno == EINTR); \
        result_;                                   \
    })

/** Closes `*fd` unless it is -1, and sets it to -1. Keeps errno. */
void wrist_close(int *fd);

/** Sets errno on failure. */
bool wrist_write_all(int fd, const char *bytes, size_t length);

/** Opens the folder that holds `path`, and points `name` at the last component. Returns -1 and sets errno on failure. */
int wrist_open_parent(const char *path, const char **name);

int64_t wrist_now_ms(void);

/** Runs a thread that nobody joins. Returns 0 or an errno value. */
int wrist_run_detached(void *(*run)(void *), void *argument);

/** An alarm is a descriptor that one thread polls and others ring. Opening returns -1 on failure. */
int wrist_alarm_open(void);
void wrist_alarm_ring(int alarm);
void wrist_alarm_reset(int alarm);

#endif
