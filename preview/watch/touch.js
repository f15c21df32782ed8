// A finger that drags does not also tap. A mouse does, so its click is dropped.
const SLOP = 10;

let down = null;

addEventListener('pointerdown', (event) => (down = event), {capture: true});

addEventListener(
    'click',
    (event) => {
        if (event.detail > 0 && Math.hypot(event.clientX - down.clientX, event.clientY - down.clientY) > SLOP) {
            event.stopPropagation();
        }
    },
    {capture: true},
);
