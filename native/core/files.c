#include "system.h"
#include "tree.h"

#include <fcntl.h>
#include <limits.h>
#include <stdatomic.h>
#include <stdio.h>
#include <string.h>
#include <sys/stat.h>
#include <unistd.h>

/** A new file beside `path`, that is to be renamed over it. */
typedef struct {
    int folder;
    const char *name;
    char spare[48];
} replacement;

static bool make_one(const char *path) {
    struct stat status;

    if (mkdirat(AT_FDCWD, path, WRIST_FOLDER_MODE) == 0) {
        return true;
    }

    int failure = errno;
    bool exists = stat(path, &status) == 0 && S_ISDIR(status.st_mode);

    errno = failure;

    return exists;
}

/** Starts at the far end, because Android does not let an app look at every folder above its own. */
static bool make_with_parents(char *path) {
    if (make_one(path)) {
        return true;
    }

    char *slash = strrchr(path, '/');

    if (errno != ENOENT || !slash) {
        return false;
    }

    *slash = '\0';

    bool has_parent = make_with_parents(path);

    *slash = '/';

    return has_parent && make_one(path);
}

bool wrist_make_directory(const char *path, wrist_error *error) {
    char copy[PATH_MAX];

    if (snprintf(copy, sizeof copy, "%s", path) >= (int)sizeof copy) {
        return wrist_fail(error, ENAMETOOLONG, "Cannot make %s", path);
    }

    return make_with_parents(copy) || wrist_fail(error, errno, "Cannot make %s", path);
}

static bool begin(replacement *job, const char *path) {
    static atomic_uint serial;

    job->folder = wrist_open_parent(path, &job->name);
    snprintf(job->spare, sizeof job->spare, ".new-%d-%u", (int)getpid(), atomic_fetch_add(&serial, 1));

    // A process that had our id may have been killed before its rename.
    return job->folder >= 0 && (unlinkat(job->folder, job->spare, 0) == 0 || errno == ENOENT);
}

/** Renames the new file into place if it was `made`, and otherwise removes it. Keeps the errno of what failed. */
static bool finish(replacement *job, bool made) {
    bool replaced = made && renameat(job->folder, job->spare, job->folder, job->name) == 0 && fsync(job->folder) == 0;
    int failure = errno;

    if (!replaced && job->folder >= 0) {
        unlinkat(job->folder, job->spare, 0);
    }

    wrist_close(&job->folder);
    errno = failure;

    return replaced;
}

static bool write_spare(const replacement *job, const char *bytes, size_t length) {
    int file = openat(job->folder, job->spare, O_WRONLY | O_CREAT | O_EXCL | O_CLOEXEC, 0600);
    bool written = file >= 0 && wrist_write_all(file, bytes, length) && fsync(file) == 0;

    wrist_close(&file);

    return written;
}

bool wrist_link(const char *target, const char *path, wrist_error *error) {
    replacement job;
    bool made = begin(&job, path) && symlinkat(target, job.folder, job.spare) == 0;

    return finish(&job, made) || wrist_fail(error, errno, "Cannot link %s", path);
}

bool wrist_write_file(const char *path, const char *bytes, size_t length, wrist_error *error) {
    replacement job;
    bool made = begin(&job, path) && write_spare(&job, bytes, length);

    return finish(&job, made) || wrist_fail(error, errno, "Cannot write %s", path);
}
