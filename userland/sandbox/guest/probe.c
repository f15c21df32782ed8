// Stands in for a program of the system: it has no musl in it, and makes no system call but these.
#include <sys/syscall.h>
#include <unistd.h>

void _start(void)
{
#ifdef FORBIDDEN
    syscall(SYS_chroot, "/");
#endif
    syscall(SYS_write, STDOUT_FILENO, "from the system\n", 16);
    syscall(SYS_exit_group, 0);
}
