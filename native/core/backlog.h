// Bytes that wait for a non-blocking descriptor to take them.
#ifndef WRIST_BACKLOG_H
#define WRIST_BACKLOG_H

#include "wrist.h"

/** Start it as {0}. */
typedef struct {
    char *bytes;
    size_t start;
    size_t length;
    size_t capacity;
} wrist_backlog;

typedef ssize_t (*wrist_sender)(int fd, const void *bytes, size_t length);

/** False if `limit` bytes are already waiting, or memory has run out. */
bool wrist_backlog_add(wrist_backlog *backlog, const char *bytes, size_t length, size_t limit);

/** Sends as much as `fd` takes now. False if it will never take more. */
bool wrist_backlog_send(wrist_backlog *backlog, int fd, wrist_sender send);

void wrist_backlog_clear(wrist_backlog *backlog);

#endif
