#include "backlog.h"

#include <errno.h>
#include <stdlib.h>
#include <string.h>
#include <unistd.h>

/** Leaves half as much again to spare, so that adding takes constant time a byte. */
static bool regrow(wrist_backlog *backlog, size_t extra) {
    size_t capacity = backlog->length + backlog->length / 2 + extra;
    char *bytes = malloc(capacity);

    if (!bytes) {
        return false;
    }

    if (backlog->length > 0) {
        memcpy(bytes, backlog->bytes + backlog->start, backlog->length);
    }

    free(backlog->bytes);
    *backlog = (wrist_backlog){.bytes = bytes, .length = backlog->length, .capacity = capacity};

    return true;
}

bool wrist_backlog_add(wrist_backlog *backlog, const char *bytes, size_t length, size_t limit) {
    if (length == 0) {
        return true;
    }

    size_t spare = backlog->capacity - backlog->start - backlog->length;

    if (backlog->length >= limit || (length > spare && !regrow(backlog, length))) {
        return false;
    }

    memcpy(backlog->bytes + backlog->start + backlog->length, bytes, length);
    backlog->length += length;

    return true;
}

bool wrist_backlog_send(wrist_backlog *backlog, int fd, wrist_sender send) {
    // One bounded call, because the caller holds a lock and a fast reader could keep a loop going.
    enum { MOST_AT_ONCE = 64 * 1024 };

    if (backlog->length == 0) {
        return true;
    }

    ssize_t sent = send(fd, backlog->bytes + backlog->start, backlog->length < MOST_AT_ONCE ? backlog->length : MOST_AT_ONCE);

    if (sent < 0) {
        return errno == EAGAIN || errno == EINTR;
    }

    backlog->start += (size_t)sent;
    backlog->length -= (size_t)sent;

    if (backlog->length == 0) {
        wrist_backlog_clear(backlog);
    }

    return true;
}

void wrist_backlog_clear(wrist_backlog *backlog) {
    free(backlog->bytes);
    *backlog = (wrist_backlog){0};
}
