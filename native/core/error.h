#ifndef WRIST_ERROR_H
#define WRIST_ERROR_H

#include "wrist.h"

/** Describes an EARCHIVE as "The archive <problem>: <name>". `name` may be NULL. Returns false. */
bool wrist_refuse_archive(wrist_error *error, const char *problem, const char *name);

#endif
