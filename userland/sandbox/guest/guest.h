// What the sandbox's programs share. They are static and use Debian's glibc, so that none of the overlay is in them.
#ifndef GUEST_H
#define GUEST_H

#include <stdio.h>
#include <stdlib.h>

// init opens the kernel's log for the app, which has no right to.
#define KERNEL_LOG_FD 9

#define MUST(call) must(call, #call)

static inline long must(long result, const char *call)
{
    if (result < 0) {
        perror(call);
        exit(126);
    }

    return result;
}

#endif
