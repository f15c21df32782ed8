#include "system.h"

#include <fcntl.h>
#include <limits.h>
#include <pthread.h>
#include <stdio.h>
#include <string.h>
#include <sys/eventfd.h>
#include <time.h>
#include <unistd.h>

void wrist_close(int *fd) {
    int saved = errno;

    if (*fd >= 0) {
        close(*fd);
    }

    *fd = -1;
    errno = saved;
}

bool wrist_write_all(int fd, const char *bytes, size_t length) {
    while (length > 0) {
        ssize_t written = WRIST_RETRY(write(fd, bytes, length));

        if (written < 0) {
            return false;
        }

        bytes += written;
        length -= (size_t)written;
    }

    return true;
}

int wrist_open_parent(const char *path, const char **name) {
    const char *slash = strrchr(path, '/');
    char folder[PATH_MAX];

    *name = slash ? slash + 1 : path;

    if (snprintf(folder, sizeof folder, "%.*s.", (int)(*name - path), path) >= (int)sizeof folder) {
        errno = ENAMETOOLONG;

        return -1;
    }

    return open(folder, O_RDONLY | O_DIRECTORY | O_CLOEXEC);
}

int64_t wrist_now_ms(void) {
    struct timespec now;

    clock_gettime(CLOCK_MONOTONIC, &now);

    return (int64_t)now.tv_sec * 1000 + now.tv_nsec / 1000000;
}

int wrist_run_detached(void *(*run)(void *), void *argument) {
    pthread_attr_t attributes;
    pthread_t thread;

    pthread_attr_init(&attributes);
    pthread_attr_setdetachstate(&attributes, PTHREAD_CREATE_DETACHED);

    int failure = pthread_create(&thread, &attributes, run, argument);

    pthread_attr_destroy(&attributes);

    return failure;
}

int wrist_alarm_open(void) {
    return eventfd(0, EFD_CLOEXEC | EFD_NONBLOCK);
}

void wrist_alarm_ring(int alarm) {
    eventfd_write(alarm, 1);
}

void wrist_alarm_reset(int alarm) {
    eventfd_t rings;

    eventfd_read(alarm, &rings);
}
