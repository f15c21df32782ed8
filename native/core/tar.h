// Reads the entries of a tar stream: ustar, with GNU long names and pax paths.
#ifndef WRIST_TAR_H
#define WRIST_TAR_H

#include "gzip.h"
#include "tree.h"

typedef enum { WRIST_TAR_FILE, WRIST_TAR_FOLDER, WRIST_TAR_LINK, WRIST_TAR_END } wrist_tar_kind;

typedef struct {
    wrist_tar_kind kind;
    char path[WRIST_MAX_PATH + 1]; // As stored, so it may point anywhere.
    char target[WRIST_MAX_PATH + 1];
    unsigned mode;
    uint64_t modified;
    uint64_t size; // 0 for all but files.
} wrist_tar_entry;

/** Start it as {.gzip = ...}. */
typedef struct {
    wrist_gzip *gzip;
    size_t padding;
    size_t extension_bytes;
} wrist_tar;

/**
 * Reads the next entry, and refuses any kind but those above. The caller then reads its `size` bytes from the gzip stream.
 * WRIST_TAR_END means that the whole archive was there and that its checksum was right.
 */
bool wrist_tar_next(wrist_tar *tar, wrist_tar_entry *entry, wrist_error *error);

#endif
