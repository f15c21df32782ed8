#include "wrist.h"

#include <errno.h>
#include <stdlib.h>
#include <string.h>

static bool make_room(wrist_strings *list) {
    if (list->count + 2 <= list->capacity) {
        return true;
    }

    size_t capacity = list->capacity * 2 + 8;
    char **items = realloc(list->items, capacity * sizeof *items);

    if (!items) {
        return false;
    }

    items[list->count] = NULL;
    list->items = items;
    list->capacity = capacity;

    return true;
}

bool wrist_strings_add(wrist_strings *list, const char *text, size_t length, wrist_error *error) {
    if (memchr(text, '\0', length)) {
        return wrist_fail(error, EINVAL, "A path or argument has a NUL character in it");
    }

    char *copy = make_room(list) ? strndup(text, length) : NULL;

    if (!copy) {
        return wrist_fail(error, ENOMEM, "Cannot hold the list");
    }

    list->items[list->count++] = copy;
    list->items[list->count] = NULL;

    return true;
}

void wrist_strings_free(wrist_strings *list) {
    for (size_t i = 0; i < list->count; i++) {
        free(list->items[i]);
    }

    free(list->items);
    *list = (wrist_strings){0};
}
