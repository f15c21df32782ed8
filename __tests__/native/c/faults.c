// Failures that a test cannot bring about for real. The linker's --wrap sends the core's calls here.
#include "check.h"

#include <netdb.h>
#include <pthread.h>
#include <stdatomic.h>
#include <sys/stat.h>

static atomic_int successes_left = -1;
static atomic_long disk_left = -1;
static atomic_bool lookups_released;

void fail_after(int count) {
    successes_left = count;
}

bool end_failing(void) {
    return atomic_exchange(&successes_left, -1) < 0;
}

void fill_disk_after(long bytes) {
    disk_left = bytes;
}

void release_lookups(void) {
    lookups_released = true;
}

static bool should_fail(void) {
    if (successes_left < 0 || atomic_fetch_sub(&successes_left, 1) != 0) {
        return false;
    }

    errno = ENOMEM;

    return true;
}

#define FAILING(result, failure, name, parameters, arguments)     \
    result __real_##name parameters;                              \
    result __wrap_##name parameters {                             \
        return should_fail() ? failure : __real_##name arguments; \
    }

FAILING(void *, NULL, malloc, (size_t size), (size))
FAILING(void *, NULL, calloc, (size_t count, size_t size), (count, size))
FAILING(void *, NULL, realloc, (void *old, size_t size), (old, size))
FAILING(char *, NULL, strndup, (const char *text, size_t size), (text, size))
FAILING(int, EAGAIN, pthread_create, (pthread_t * id, const pthread_attr_t *how, void *(*run)(void *), void *data), (id, how, run, data))

ssize_t __real_write(int fd, const void *bytes, size_t length);

ssize_t __wrap_write(int fd, const void *bytes, size_t length) {
    struct stat status;

    if (disk_left >= 0 && fstat(fd, &status) == 0 && S_ISREG(status.st_mode)) {
        if (disk_left == 0) {
            errno = ENOSPC;

            return -1;
        }

        length = length < (size_t)disk_left ? length : (size_t)disk_left;
        disk_left -= (long)length;
    }

    return __real_write(fd, bytes, length);
}

int __real_getaddrinfo(const char *name, const char *service, const struct addrinfo *hints, struct addrinfo **found);

/** No name server is asked. */
int __wrap_getaddrinfo(const char *name, const char *service, const struct addrinfo *hints, struct addrinfo **found) {
    struct addrinfo numeric = *hints;

    numeric.ai_flags |= AI_NUMERICHOST;

    if (strcmp(name, "slow") == 0) {
        EVENTUALLY(lookups_released);

        return __real_getaddrinfo("127.0.0.2", service, &numeric, found);
    }

    return strcmp(name, "again") == 0 ? EAI_AGAIN : strcmp(name, "broken") == 0 ? EAI_SYSTEM : __real_getaddrinfo(name, service, &numeric, found);
}
