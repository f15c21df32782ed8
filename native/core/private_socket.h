// A Unix socket that only our own user can talk to.
#ifndef WRIST_PRIVATE_SOCKET_H
#define WRIST_PRIVATE_SOCKET_H

#include "wrist.h"

// Sockets are non-blocking. These return -1 and set errno on failure.

/** Replaces a socket at `path`, but no other kind of file. */
int wrist_socket_listen(const char *path);

/** Fails with EACCES, having closed the connection, if the peer is another user. */
int wrist_socket_accept(int listening);

/** Like write, without SIGPIPE. */
ssize_t wrist_socket_send(int fd, const void *bytes, size_t length);

#endif
