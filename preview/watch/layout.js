// On the watch, onLayout also fires when a view only moves. react-native-web watches sizes alone, so it is told when siblings change.
const callbacks = new WeakMap();

const reportChildren = (parents) => {
    for (const parent of new Set(parents)) {
        Array.from(parent.children).forEach((target) => target.__reactLayoutHandler && callbacks.get(target)?.([{target}]));
    }
};

window.ResizeObserver = class extends ResizeObserver {
    constructor(callback) {
        super((entries) => {
            callback(entries);
            reportChildren(entries.map(({target}) => target.parentElement ?? target));
        });

        this.callback = callback;
    }

    observe(target) {
        callbacks.set(target, this.callback);
        super.observe(target);
    }
};

new MutationObserver((records) => reportChildren(records.map(({target}) => target))).observe(document.body, {childList: true, subtree: true});
