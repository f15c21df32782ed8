#include "system.h"
#include "tree.h"

#include <dirent.h>
#include <fcntl.h>
#include <limits.h>
#include <stdio.h>
#include <string.h>
#include <sys/stat.h>
#include <unistd.h>

/** A folder too deep to recurse into is renamed up to the top, so a tree of any depth takes a fixed number of descriptors. */
typedef struct {
    int top;
    unsigned hoisted;
} removal;

static bool remove_entry(removal *job, int parent, const char *name, int depth);

static DIR *open_listing(int parent, const char *name) {
    int folder = wrist_open_folder(parent, name);
    DIR *listing = folder < 0 ? NULL : fdopendir(folder);

    if (!listing) {
        wrist_close(&folder);
    }

    return listing;
}

/** At the end, returns NULL with errno 0. */
static const char *next_name(DIR *listing) {
    struct dirent *entry;

    do {
        errno = 0;
        entry = readdir(listing);
    } while (entry && (strcmp(entry->d_name, ".") == 0 || strcmp(entry->d_name, "..") == 0));

    return entry ? entry->d_name : NULL;
}

/** Keeps errno, and returns whether it is 0. */
static bool close_listing(DIR *listing) {
    int failure = errno;

    closedir(listing);
    errno = failure;

    return failure == 0;
}

int wrist_folder_is_empty(int parent, const char *name) {
    DIR *listing = open_listing(parent, name);

    if (!listing) {
        return -1;
    }

    bool empty = next_name(listing) == NULL;

    return close_listing(listing) ? empty : -1;
}

static bool remove_contents(removal *job, int parent, const char *name, int depth) {
    DIR *listing = open_listing(parent, name);
    const char *child;

    if (!listing) {
        return false;
    }

    do {
        child = next_name(listing);
    } while (child && remove_entry(job, dirfd(listing), child, depth + 1));

    return close_listing(listing);
}

static bool hoist(removal *job, int parent, const char *name) {
    char spare[32];
    int result;

    do {
        snprintf(spare, sizeof spare, ".deep-%u", job->hoisted++);
        result = renameat(parent, name, job->top, spare);
    } while (result != 0 && (errno == ENOTEMPTY || errno == EEXIST || errno == ENOTDIR));

    return result == 0;
}

/** Unlinks anything but a folder. A folder is made writable instead, and `is_folder` is set. */
static bool unlink_or_unlock(int parent, const char *name, bool *is_folder) {
    struct stat status;

    *is_folder = false;

    if (fstatat(parent, name, &status, AT_SYMLINK_NOFOLLOW) != 0) {
        return errno == ENOENT;
    }

    if (!S_ISDIR(status.st_mode)) {
        return unlinkat(parent, name, 0) == 0 || errno == ENOENT;
    }

    *is_folder = true;

    return (status.st_mode & S_IRWXU) == S_IRWXU || fchmodat(parent, name, WRIST_FOLDER_MODE, 0) == 0;
}

static bool remove_entry(removal *job, int parent, const char *name, int depth) {
    bool is_folder;
    bool done = unlink_or_unlock(parent, name, &is_folder);

    if (!done || !is_folder) {
        return done;
    }

    if (depth > WRIST_MAX_DEPTH) {
        return hoist(job, parent, name);
    }

    return remove_contents(job, parent, name, depth) && unlinkat(parent, name, AT_REMOVEDIR) == 0;
}

bool wrist_empty_folder(int folder) {
    removal job = {.top = folder};
    unsigned hoisted_before;

    do {
        hoisted_before = job.hoisted;

        if (!remove_contents(&job, folder, ".", 0)) {
            return false;
        }
    } while (job.hoisted != hoisted_before);

    return true;
}

static bool remove_top(const char *path) {
    bool is_folder;
    bool done = unlink_or_unlock(AT_FDCWD, path, &is_folder);

    if (!done || !is_folder) {
        return done;
    }

    int folder = wrist_open_folder(AT_FDCWD, path);

    done = folder >= 0 && wrist_empty_folder(folder) && unlinkat(AT_FDCWD, path, AT_REMOVEDIR) == 0;
    wrist_close(&folder);

    return done;
}

bool wrist_remove_tree(const char *path, wrist_error *error) {
    char trimmed[PATH_MAX];
    size_t length = strlen(path);

    // The system would follow "link/", "link/." and "link/..".
    while (length > 0 && path[length - 1] == '/') {
        length--;
    }

    if (length >= sizeof trimmed) {
        return wrist_fail(error, ENAMETOOLONG, "Cannot remove %s", path);
    }

    memcpy(trimmed, path, length);
    trimmed[length] = '\0';

    const char *slash = strrchr(trimmed, '/');
    const char *name = slash ? slash + 1 : trimmed;

    if (length == 0 || strcmp(name, ".") == 0 || strcmp(name, "..") == 0) {
        return wrist_fail(error, EINVAL, "Cannot remove \"%s\"", path);
    }

    return remove_top(trimmed) || wrist_fail(error, errno, "Cannot remove %s", path);
}

/** Whether errno says that a path is gone, is behind a link, or has become the user's: a folder with something in it. */
static bool is_not_ours(void) {
    return errno == ENOENT || errno == ENOTDIR || errno == EISDIR || errno == ENOTEMPTY || errno == EEXIST;
}

static bool remove_and_prune(wrist_tree *tree, wrist_path *path) {
    for (; path->depth > 0; wrist_path_ascend(path)) {
        int parent = wrist_tree_parent(tree, path, false);

        if (parent < 0 || unlinkat(parent, wrist_path_name(path), path->is_folder ? AT_REMOVEDIR : 0) != 0) {
            return is_not_ours();
        }
    }

    return true;
}

bool wrist_remove_files(const char *root, char *const *paths, size_t count, wrist_error *error) {
    wrist_tree tree;
    wrist_path path;

    if (!wrist_paths_check(paths, count, error)) {
        return false;
    }

    if (!wrist_tree_open(&tree, root)) {
        return errno == ENOENT || wrist_fail(error, errno, "Cannot open %s", root);
    }

    bool done = true;

    for (size_t i = 0; done && i < count; i++) {
        wrist_path_parse(&path, paths[i]);
        done = remove_and_prune(&tree, &path) || wrist_fail(error, errno, "Cannot remove %s", paths[i]);
    }

    wrist_tree_close(&tree);

    return done;
}
