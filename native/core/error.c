#include "error.h"

#include <errno.h>
#include <stdarg.h>
#include <stdio.h>
#include <string.h>

#define NAMED(number) {number, #number}

static const struct {
    int number;
    const char *name;
} CODES[] = {
    NAMED(E2BIG),     NAMED(EACCES),       NAMED(EADDRINUSE), NAMED(EAGAIN),  NAMED(EBADF),   NAMED(EBUSY),  NAMED(EDQUOT), NAMED(EEXIST),
    NAMED(EFBIG),     NAMED(EINVAL),       NAMED(EISDIR),     NAMED(ELIBBAD), NAMED(ELOOP),   NAMED(EMFILE), NAMED(EMLINK), NAMED(ENFILE),
    NAMED(ENODEV),    NAMED(ENAMETOOLONG), NAMED(ENOENT),     NAMED(ENOEXEC), NAMED(ENOMEM),  NAMED(ENOSPC), NAMED(ENOSYS), NAMED(ENOTDIR),
    NAMED(ENOTEMPTY), NAMED(EPERM),        NAMED(EOPNOTSUPP), NAMED(EROFS),   NAMED(ETXTBSY), NAMED(EXDEV),
};

static const char *code_of(int number) {
    for (size_t i = 0; i < sizeof CODES / sizeof *CODES; i++) {
        if (CODES[i].number == number) {
            return CODES[i].name;
        }
    }

    return "EIO";
}

bool wrist_fail(wrist_error *error, int number, const char *format, ...) {
    char action[384]; // A long path is cut short, so that the reason always fits.
    va_list arguments;

    va_start(arguments, format);
    vsnprintf(action, sizeof action, format, arguments);
    va_end(arguments);

    error->code = code_of(number);
    snprintf(error->message, sizeof error->message, "%s: %s", action, strerror(number));

    return false;
}

bool wrist_refuse_archive(wrist_error *error, const char *problem, const char *name) {
    error->code = "EARCHIVE";
    snprintf(error->message, sizeof error->message, "The archive %s%s%.300s", problem, name ? ": " : "", name ? name : "");

    return false;
}
