// Metro compiles the stylesheet. Under jest it is empty, and browser tests check the look.
module.exports = {}
