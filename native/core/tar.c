#include "tar.h"
#include "error.h"

#include <stdio.h>
#include <string.h>

enum {
    BLOCK = 512,
    MAX_EXTENSION_BYTES = 16 * 1024,
    MAX_ALL_EXTENSION_BYTES = 128 * 1024 * 1024,
    MAX_TRAILING_BYTES = 1024 * 1024,
};

typedef struct {
    char name[100], mode[8], uid[8], gid[8], size[12], modified[12], checksum[8];
    char type;
    char target[100], magic[6], version[2], user[32], group[32], major[8], minor[8], prefix[155], unused[12];
} header;

_Static_assert(sizeof(header) == BLOCK, "A header is one block");

/** Reads digits from `*at`, leaving it after them. False if there are none, or too many to be a size. */
static bool parse_digits(const char **at, const char *end, unsigned base, uint64_t *number) {
    enum { MAX_DIGITS = 18 };

    const char *start = *at;

    for (*number = 0; *at < end && (unsigned)(**at - '0') < base && *at - start <= MAX_DIGITS; (*at)++) {
        *number = *number * base + (unsigned)(**at - '0');
    }

    return *at > start && *at - start <= MAX_DIGITS;
}

static bool parse_octal(const char *field, size_t size, uint64_t *number) {
    const char *end = field + size;

    while (field < end && *field == ' ') {
        field++;
    }

    return parse_digits(&field, end, 8, number) && (field == end || *field == ' ' || *field == '\0');
}

static bool is_blank(const header *block) {
    static const header BLANK;

    return memcmp(block, &BLANK, BLOCK) == 0;
}

static bool is_intact(const header *block) {
    header summed = *block;
    uint64_t sum = 0, stated;

    memset(summed.checksum, ' ', sizeof summed.checksum);

    for (size_t i = 0; i < BLOCK; i++) {
        sum += ((const unsigned char *)&summed)[i];
    }

    return memcmp(block->magic, "ustar", 5) == 0 && parse_octal(block->checksum, sizeof block->checksum, &stated) && stated == sum;
}

static bool refuse_header(wrist_error *error) {
    return wrist_refuse_archive(error, "has a damaged header", NULL);
}

static bool set_name(char *name, const char *text, size_t length, wrist_error *error) {
    if (length > WRIST_MAX_PATH) {
        return wrist_refuse_archive(error, "has a path that is too long", NULL);
    }

    memcpy(name, text, length);
    name[length] = '\0';

    return strlen(name) == length || refuse_header(error);
}

static bool starts_with(const char *text, const char *end, const char *start) {
    return (size_t)(end - text) >= strlen(start) && memcmp(text, start, strlen(start)) == 0;
}

/** `record` is "key=value". Owners, finer times and the like are passed over. */
static bool apply_pax_record(wrist_tar_entry *entry, const char *record, const char *end, wrist_error *error) {
    const char *equals = memchr(record, '=', (size_t)(end - record));

    if (!equals) {
        return refuse_header(error);
    }

    const char *value = equals + 1;

    if (starts_with(record, end, "path=")) {
        return set_name(entry->path, value, (size_t)(end - value), error);
    }

    if (starts_with(record, end, "linkpath=")) {
        return set_name(entry->target, value, (size_t)(end - value), error);
    }

    // Either would change which bytes are the file's. tar writes a pax size only from 8 GiB.
    if (starts_with(record, end, "size=") || starts_with(record, end, "GNU.sparse.")) {
        return wrist_refuse_archive(error, "has a sparse or oversized file", NULL);
    }

    return true;
}

/** Each record is "<its own length> key=value\n". */
static bool apply_pax(wrist_tar_entry *entry, const char *at, const char *end, wrist_error *error) {
    while (at < end) {
        const char *start = at;
        uint64_t length;

        if (!parse_digits(&at, end, 10, &length) || length > (uint64_t)(end - start) || length < (uint64_t)(at - start) + 2 || *at != ' ' ||
            start[length - 1] != '\n') {
            return refuse_header(error);
        }

        if (!apply_pax_record(entry, at + 1, start + length - 1, error)) {
            return false;
        }

        at = start + length;
    }

    return true;
}

/** An extension is an entry whose data describes the next entry. */
static bool read_extension(wrist_tar *tar, char type, wrist_tar_entry *entry, wrist_error *error) {
    char data[MAX_EXTENSION_BYTES];
    size_t size = (size_t)entry->size;

    if (entry->size > sizeof data || (tar->extension_bytes += BLOCK + size + tar->padding) > MAX_ALL_EXTENSION_BYTES) {
        return wrist_refuse_archive(error, "has oversized headers", NULL);
    }

    if (!wrist_gzip_read(tar->gzip, data, size, error)) {
        return false;
    }

    switch (type) {
    case 'L':
        return set_name(entry->path, data, strnlen(data, size), error);
    case 'K':
        return set_name(entry->target, data, strnlen(data, size), error);
    case 'x':
        return apply_pax(entry, data, data + size, error);
    default:
        return true;
    }
}

static bool read_header(wrist_tar *tar, header *block, wrist_tar_entry *entry, wrist_error *error) {
    if (!wrist_gzip_read(tar->gzip, block, tar->padding, error) || !wrist_gzip_read(tar->gzip, block, BLOCK, error)) {
        return false;
    }

    if (!is_blank(block) && !(is_intact(block) && parse_octal(block->size, sizeof block->size, &entry->size))) {
        return refuse_header(error);
    }

    tar->padding = (size_t)(-entry->size % BLOCK);

    return true;
}

/** The end is two blank blocks. One alone could be a wiped header, with the rest of the files behind it. */
static bool read_end(wrist_tar *tar, wrist_tar_entry *entry, wrist_error *error) {
    header block;

    *entry = (wrist_tar_entry){.kind = WRIST_TAR_END};

    return wrist_gzip_read(tar->gzip, &block, BLOCK, error) && (is_blank(&block) || refuse_header(error)) &&
           wrist_gzip_finish(tar->gzip, MAX_TRAILING_BYTES, error);
}

/** Fills in what no extension has given. */
static void take_names(const header *block, wrist_tar_entry *entry) {
    // GNU's format, whose magic ends with a space, keeps other things where ustar has the prefix.
    int prefix_size = block->magic[5] == '\0' && block->prefix[0] ? (int)sizeof block->prefix : 0;

    if (!entry->path[0]) {
        snprintf(entry->path, sizeof entry->path, "%.*s%s%.*s", prefix_size, block->prefix, prefix_size ? "/" : "", (int)sizeof block->name, block->name);
    }

    if (!entry->target[0]) {
        snprintf(entry->target, sizeof entry->target, "%.*s", (int)sizeof block->target, block->target);
    }
}

static bool describe(const header *block, wrist_tar_entry *entry, wrist_error *error) {
    uint64_t mode;

    take_names(block, entry);

    switch (block->type) {
    case '\0':
    case '0':
        entry->kind = WRIST_TAR_FILE;
        break;
    case '2':
        entry->kind = WRIST_TAR_LINK;
        break;
    case '5':
        entry->kind = WRIST_TAR_FOLDER;
        break;
    case '1':
        return wrist_refuse_archive(error, "has a hard link", entry->path);
    default:
        return wrist_refuse_archive(error, "has a device or other special file", entry->path);
    }

    if (!parse_octal(block->mode, sizeof block->mode, &mode) || !parse_octal(block->modified, sizeof block->modified, &entry->modified) ||
        (entry->kind != WRIST_TAR_FILE && entry->size > 0)) {
        return refuse_header(error);
    }

    entry->mode = (unsigned)mode;

    return true;
}

bool wrist_tar_next(wrist_tar *tar, wrist_tar_entry *entry, wrist_error *error) {
    header block;

    *entry = (wrist_tar_entry){0};

    while (read_header(tar, &block, entry, error)) {
        if (is_blank(&block)) {
            return read_end(tar, entry, error);
        }

        if (!block.type || !strchr("LKxg", block.type)) {
            return describe(&block, entry, error);
        }

        if (!read_extension(tar, block.type, entry, error)) {
            break;
        }
    }

    return false;
}
