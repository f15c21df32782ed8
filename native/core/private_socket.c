#include "private_socket.h"
#include "system.h"

#include <fcntl.h>
#include <stdio.h>
#include <sys/socket.h>
#include <sys/stat.h>
#include <sys/un.h>
#include <unistd.h>

static bool make_address(struct sockaddr_un *address, const char *path, int folder, const char *name) {
    int size = sizeof address->sun_path;

    *address = (struct sockaddr_un){.sun_family = AF_UNIX};
    errno = ENAMETOOLONG;

    // sun_path holds 107 bytes. A longer path is reached through the open folder.
    return snprintf(address->sun_path, (size_t)size, "%s", path) < size ||
           snprintf(address->sun_path, (size_t)size, "/proc/self/fd/%d/%s", folder, name) < size;
}

static bool remove_old_socket(int folder, const char *name) {
    struct stat status;

    if (fstatat(folder, name, &status, AT_SYMLINK_NOFOLLOW) != 0) {
        return errno == ENOENT && name[0];
    }

    errno = EEXIST;

    return S_ISSOCK(status.st_mode) && unlinkat(folder, name, 0) == 0;
}

int wrist_socket_listen(const char *path) {
    struct sockaddr_un address;
    const char *name;
    int folder = wrist_open_parent(path, &name);
    int fd = folder < 0 ? -1 : socket(AF_UNIX, SOCK_STREAM | SOCK_NONBLOCK | SOCK_CLOEXEC, 0);

    bool listening = fd >= 0 && make_address(&address, path, folder, name) && remove_old_socket(folder, name) &&
                     bind(fd, (struct sockaddr *)&address, sizeof address) == 0 && fchmodat(folder, name, 0600, 0) == 0 && listen(fd, SOMAXCONN) == 0;

    if (!listening) {
        wrist_close(&fd);
    }

    wrist_close(&folder);

    return fd;
}

int wrist_socket_accept(int listening) {
    struct ucred peer;
    socklen_t size = sizeof peer;
    int fd = accept4(listening, NULL, NULL, SOCK_NONBLOCK | SOCK_CLOEXEC);

    if (fd >= 0 && (getsockopt(fd, SOL_SOCKET, SO_PEERCRED, &peer, &size) != 0 || peer.uid != geteuid())) {
        wrist_close(&fd);
        errno = EACCES;
    }

    return fd;
}

ssize_t wrist_socket_send(int fd, const void *bytes, size_t length) {
    return send(fd, bytes, length, MSG_NOSIGNAL);
}
