#include "error.h"
#include "system.h"
#include "tar.h"

#include <fcntl.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>
#include <sys/stat.h>
#include <unistd.h>

enum {
    MAX_ENTRIES = 100000,
    PROGRESS_STEPS = 25,
    CHUNK_BYTES = 256 * 1024,
};

typedef struct {
    wrist_gzip gzip;
    wrist_tree tree;
    wrist_progress progress;
    int steps_reported;
    double bytes_left;
    wrist_strings *written;
    wrist_strings folders; // Those that were empty when the archive named them.
    wrist_error *error;
    char chunk[CHUNK_BYTES];
} unpacking;

static void report(unpacking *job, int steps) {
    if (job->progress.report && steps > job->steps_reported) {
        job->steps_reported = steps;
        job->progress.report(job->progress.context, (double)steps / PROGRESS_STEPS);
    }
}

/** Keeps the last step for when the checksum is known to be right. */
static void report_reading(unpacking *job) {
    report(job, (int)(wrist_gzip_fraction(&job->gzip) * (PROGRESS_STEPS - 1)));
}

/** Names go to JavaScript as text and come back to be moved, so they must survive decoding. */
static bool is_utf8(const char *text) {
    static const uint32_t SMALLEST[] = {0, 0x80, 0x800, 0x10000};

    for (const unsigned char *at = (const unsigned char *)text; *at;) {
        unsigned lead = *at++;
        unsigned tail = lead >= 0xf0 ? 3 : lead >= 0xe0 ? 2 : lead >= 0xc0;
        uint32_t point = lead & (0x7fu >> tail);

        for (unsigned i = 0; i < tail; i++, at++) {
            if ((*at & 0xc0) != 0x80) {
                return false;
            }

            point = point << 6 | (*at & 0x3f);
        }

        if ((lead & 0xc0) == 0x80 || point < SMALLEST[tail] || point > 0x10ffff || (point >= 0xd800 && point <= 0xdfff)) {
            return false;
        }
    }

    return true;
}

/**
 * A link may climb only at its start, through its own real parents, and no higher than the root. After that it only
 * descends, so no chain of such links can leave the root, even with the links of other archives.
 */
static bool stays_inside(const wrist_path *link, const char *target) {
    int parents = link->depth - 1;

    if (target[0] == '/' || target[0] == '\0') {
        return false;
    }

    for (size_t size; *target; target += size + strspn(target + size, "/")) {
        size = strcspn(target, "/");

        if (size == 2 && memcmp(target, "..", 2) == 0) {
            if (--parents < 0) {
                return false;
            }
        } else if (size != 1 || target[0] != '.') {
            parents = 0;
        }
    }

    return true;
}

static bool fail_to_write(unpacking *job, const wrist_path *path) {
    // The target began empty, so whatever is in the way came from the archive.
    if (errno == EEXIST) {
        return wrist_refuse_archive(job->error, "has the same path twice", path->text);
    }

    if (errno == ENOTDIR) {
        return wrist_refuse_archive(job->error, "has a path through a link or file", path->text);
    }

    return wrist_fail(job->error, errno, "Cannot write %s", path->text);
}

static bool copy_data(unpacking *job, int file, uint64_t size, const wrist_path *path) {
    for (size_t length; size > 0; size -= length) {
        length = size < CHUNK_BYTES ? (size_t)size : CHUNK_BYTES;

        if (!wrist_gzip_read(&job->gzip, job->chunk, length, job->error)) {
            return false;
        }

        if (!wrist_write_all(file, job->chunk, length)) {
            return fail_to_write(job, path);
        }

        report_reading(job);
    }

    return true;
}

static bool finish_file(int file, const wrist_tar_entry *entry) {
    // Python compares this time with the one in its compiled files.
    struct timespec times[] = {{.tv_nsec = UTIME_OMIT}, {.tv_sec = (time_t)entry->modified}};

    // Writing out starts now, so that little is left for wrist_move to wait for.
    return fchmod(file, entry->mode & 0777) == 0 && futimens(file, times) == 0 && sync_file_range(file, 0, 0, SYNC_FILE_RANGE_WRITE) == 0;
}

static bool add_file(unpacking *job, int parent, const wrist_path *path, const wrist_tar_entry *entry) {
    if (!((double)entry->size <= job->bytes_left)) {
        return wrist_refuse_archive(job->error, "holds more than its stated size", NULL);
    }

    job->bytes_left -= (double)entry->size;

    int file = openat(parent, wrist_path_name(path), O_WRONLY | O_CREAT | O_EXCL | O_CLOEXEC, 0600);

    if (file < 0) {
        return fail_to_write(job, path);
    }

    bool added = copy_data(job, file, entry->size, path) && (finish_file(file, entry) || fail_to_write(job, path));

    wrist_close(&file);

    return added;
}

static bool add_link(unpacking *job, int parent, const wrist_path *path, const char *target) {
    if (!stays_inside(path, target)) {
        return wrist_refuse_archive(job->error, "has a link that may lead outside", path->text);
    }

    return symlinkat(target, parent, wrist_path_name(path)) == 0 || fail_to_write(job, path);
}

static bool add_folder(unpacking *job, int parent, const wrist_path *path) {
    struct stat status;

    if (mkdirat(parent, wrist_path_name(path), WRIST_FOLDER_MODE) == 0) {
        return wrist_strings_add(&job->folders, path->text, strlen(path->text), job->error);
    }

    return (errno == EEXIST && fstatat(parent, wrist_path_name(path), &status, AT_SYMLINK_NOFOLLOW) == 0 && S_ISDIR(status.st_mode)) ||
           fail_to_write(job, path);
}

static bool add_entry(unpacking *job, const wrist_tar_entry *entry) {
    wrist_path path;
    int problem = wrist_path_parse(&path, entry->path);

    if (!is_utf8(entry->path)) {
        return wrist_refuse_archive(job->error, "has a name that is not UTF-8", NULL);
    }

    if (problem) {
        return wrist_refuse_archive(job->error, problem == EINVAL ? "has a path that leads outside" : "has a path that is too long", entry->path);
    }

    if (path.depth == 0) {
        return entry->kind == WRIST_TAR_FOLDER || wrist_refuse_archive(job->error, "has a file with no name", NULL);
    }

    int parent = wrist_tree_parent(&job->tree, &path, true);

    if (parent < 0) {
        return fail_to_write(job, &path);
    }

    if (entry->kind == WRIST_TAR_FOLDER) {
        return add_folder(job, parent, &path);
    }

    bool added = entry->kind == WRIST_TAR_FILE ? add_file(job, parent, &path, entry) : add_link(job, parent, &path, entry->target);

    return added && wrist_strings_add(job->written, path.text, strlen(path.text), job->error);
}

static bool add_entries(unpacking *job) {
    wrist_tar tar = {.gzip = &job->gzip};
    wrist_tar_entry entry;

    for (size_t count = 0; wrist_tar_next(&tar, &entry, job->error); count++) {
        if (entry.kind == WRIST_TAR_END) {
            return true;
        }

        // Folders that a path only implies count too.
        if (count + job->tree.folders_made >= MAX_ENTRIES) {
            return wrist_refuse_archive(job->error, "has too many entries", NULL);
        }

        if (!add_entry(job, &entry)) {
            break;
        }
    }

    return false;
}

static bool list_empty_folders(unpacking *job) {
    for (size_t i = 0; i < job->folders.count; i++) {
        const char *folder = job->folders.items[i];
        char marked[WRIST_MAX_PATH + 2];
        int length = snprintf(marked, sizeof marked, "%s/", folder);
        int empty = wrist_folder_is_empty(job->tree.root, folder);

        if (empty < 0) {
            return wrist_fail(job->error, errno, "Cannot read %s", folder);
        }

        if (empty && !wrist_strings_add(job->written, marked, (size_t)length, job->error)) {
            return false;
        }
    }

    return true;
}

static bool fill_target(unpacking *job, const char *target) {
    int empty = wrist_folder_is_empty(job->tree.root, ".");

    if (empty != 1) {
        return wrist_fail(job->error, empty == 0 ? ENOTEMPTY : errno, "Cannot unpack into %s", target);
    }

    if (add_entries(job) && list_empty_folders(job)) {
        report(job, PROGRESS_STEPS);

        return true;
    }

    // If this fails too, the first failure is still the one to tell.
    wrist_empty_folder(job->tree.root);
    wrist_strings_free(job->written);

    return false;
}

bool wrist_unpack(const char *archive, const char *target, double max_bytes, wrist_progress progress, wrist_strings *written, wrist_error *error) {
    unpacking *job = calloc(1, sizeof *job);
    bool unpacked = false;

    if (!job) {
        return wrist_fail(error, ENOMEM, "Cannot unpack %s", archive);
    }

    job->progress = progress;
    job->bytes_left = max_bytes;
    job->written = written;
    job->error = error;

    if (wrist_gzip_open(&job->gzip, archive, error)) {
        unpacked = wrist_tree_make(&job->tree, target, error) && fill_target(job, target);

        wrist_tree_close(&job->tree);
        wrist_gzip_close(&job->gzip);
    }

    wrist_strings_free(&job->folders);
    free(job);

    return unpacked;
}
