/* The loader opens the program by name, after a close-on-exec descriptor is gone. So this runs the file's path. */
#include <errno.h>
#include <limits.h>
#include <unistd.h>
#include "syscall.h"

int fexecve(int fd, char *const argv[], char *const envp[])
{
    char link[15 + 3 * sizeof(int)];
    char path[PATH_MAX];

    __procfdname(link, fd);

    ssize_t length = readlink(link, path, sizeof path - 1);

    if (length < 0) {
        return __syscall_ret(-EBADF);
    }

    path[length] = 0;

    /* A file with no name left, such as a memfd, can be reached only through the descriptor. */
    return execve(access(path, F_OK) ? link : path, argv, envp);
}
