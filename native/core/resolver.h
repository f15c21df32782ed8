// Answers "resolve <4|6|0> <name>" with the system's getaddrinfo, which knows the watch's DNS settings and links.
#ifndef WRIST_RESOLVER_H
#define WRIST_RESOLVER_H

#include "wrist.h"

bool wrist_is_lookup(const char *line, size_t length);

/** Takes over `client`, and answers and closes it on another thread. That thread needs no server, so none waits for it. */
void wrist_resolve(int client, const char *line, size_t length);

#endif
