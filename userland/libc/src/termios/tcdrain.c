/* Android denies TCSBRK on a PTY. A PTY passes output on as it is written, so there is nothing to wait for. */
#include <errno.h>
#include <sys/ioctl.h>
#include <termios.h>
#include <unistd.h>
#include "syscall.h"

int tcdrain(int fd)
{
    long result = __syscall_cp(SYS_ioctl, fd, TCSBRK, 1);

    return result == -EACCES && isatty(fd) ? 0 : __syscall_ret(result);
}
