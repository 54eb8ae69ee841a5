id: florence
name: Florence
countryCode: IT
lat: 43.7714
lon: 11.2542
timeZone: Europe/Rome
summary: The home of the Renaissance, with Botticelli, Michelangelo and Brunelleschi's dome inside a centre that you can cross in half an hour.
signatureId: florence-duomo
roomPrices: { backpacker: 75, comfort: 170, luxury: 500 }
districts:
  - { name: Duomo, lat: 43.7728, lon: 11.2565 }
  - { name: Santa Maria Novella, lat: 43.7742, lon: 11.2490 }
  - { name: San Lorenzo, lat: 43.7765, lon: 11.2540 }
  - { name: Santa Croce, lat: 43.7690, lon: 11.2625 }
  - { name: Santo Spirito, lat: 43.7665, lon: 11.2470 }
  - { name: San Niccolò, lat: 43.7645, lon: 11.2610 }
attractions:
  - id: florence-duomo
    name: Florence Cathedral
    localName: Cattedrale di Santa Maria del Fiore
    aliases:
      - Duomo
    category: architecture
    kind: church
    lat: 43.7731
    lon: 11.2560
    address: Piazza del Duomo
    visitMinutes: 40
    popularity: 5
    paid: false
    hours: 'Mo-Sa 10:15-15:45'
    stepFree: full
    website: https://duomo.firenze.it
    description: >-
      Begun in 1296 and faced in white, green and pink marble, the cathedral is so big that no
      point in its square gives a view of the whole. The inside is surprisingly bare, with a Last
      Judgement painted in the dome and a backwards-running clock by Paolo Uccello over the door.
      If the queue is very long, walk around the outside, which is the better half.
    highlights:
      - The Last Judgement inside the dome
      - Uccello's 24-hour clock
    tips:
      - Entry to the nave is free; the dome, tower and Baptistery need a pass
      - Cover shoulders and knees
    wikidata: Q191739
  - id: florence-brunelleschis-dome
    name: Brunelleschi's Dome
    localName: Cupola del Brunelleschi
    category: viewpoints
    kind: church
    lat: 43.7733
    lon: 11.2569
    address: Piazza del Duomo
    visitMinutes: 75
    popularity: 4
    paid: true
    price: 30
    sharedTicket: florence-cathedral
    hours: 'Mo-Fr 08:15-19:30; Sa 08:15-17:15; Su 12:45-17:15'
    stepFree: none
    website: https://duomo.firenze.it
    description: >-
      Brunelleschi finished the largest masonry dome ever built in 1436, without the wooden frame
      that everyone thought it needed. The climb of 463 steps takes you just beneath the frescoes
      and then between the two shells, where you can see the herringbone brickwork. From the
      lantern all Florence lies below. The passages are steep and tight, so skip it if you dislike
      confined spaces.
    highlights:
      - The walk between the inner and outer shells
      - The view from the lantern
    tips:
      - Book a timed slot well ahead and bring ID
      - The pass also covers the bell tower, Baptistery and cathedral museum
  - id: florence-giottos-bell-tower
    name: Giotto's Bell Tower
    localName: Campanile di Giotto
    category: viewpoints
    kind: tower
    lat: 43.7728
    lon: 11.2557
    address: Piazza del Duomo
    visitMinutes: 50
    popularity: 3
    paid: true
    price: 20
    sharedTicket: florence-cathedral
    hours: 'Mo-Su 08:15-19:00'
    stepFree: none
    website: https://duomo.firenze.it
    description: >-
      Giotto designed the cathedral's slender marble bell tower in 1334 and died with only the
      lowest stage built. Its 414 steps are broken by three open floors where you can rest beside
      tall Gothic windows. The top is a little lower than the dome and enclosed by mesh, but it has
      the one thing that the dome cannot offer: a close view of the dome.
    highlights:
      - The dome at eye level
      - Reliefs of trades and arts around the base
    tips:
      - Slots are easier to get than for the dome, and there is no lift
    wikidata: Q1140023
  - id: florence-opera-del-duomo-museum
    name: Opera del Duomo Museum
    localName: Museo dell'Opera del Duomo
    category: museums
    kind: museum
    lat: 43.7731
    lon: 11.2580
    address: Piazza del Duomo 9
    visitMinutes: 75
    popularity: 3
    paid: true
    price: 15
    sharedTicket: florence-cathedral
    hours: 'Mo-Su 08:30-19:00; Tu[1] off'
    stepFree: full
    website: https://duomo.firenze.it
    description: >-
      Most of the sculpture on the cathedral and Baptistery is copied, and the originals are here,
      in a spacious modern museum behind the apse. Ghiberti's gilded Gates of Paradise face a
      full-size model of the lost medieval front. Further on are Donatello's gaunt wooden
      Magdalene, the Pietà that Michelangelo meant for his own tomb, and some of the tackle used to
      raise the dome.
    highlights:
      - The original Gates of Paradise
      - Michelangelo's Bandini Pietà
    tips:
      - Included in every cathedral pass, as is the Baptistery
    wikidata: Q1200696
  - id: florence-uffizi
    name: Uffizi Gallery
    localName: Galleria degli Uffizi
    category: museums
    kind: gallery
    lat: 43.7683
    lon: 11.2553
    address: Piazzale degli Uffizi 6
    visitMinutes: 180
    popularity: 5
    paid: true
    price: 25
    hours: 'Tu-Su 08:15-18:30; Jan 01,Dec 25 off'
    stepFree: full
    website: https://www.uffizi.it
    description: >-
      The Medici's former government offices hold the finest collection of Italian Renaissance
      painting anywhere. Rooms open in rough date order off two long corridors of statues, from
      Giotto's gold-ground Madonna through Botticelli to Leonardo, Raphael and Michelangelo. Titian
      and Caravaggio are on the floor below, by which point many people are too tired to look, so
      pace yourself and use the roof café.
    highlights:
      - Botticelli's Birth of Venus and Primavera
      - Leonardo's Annunciation
      - Caravaggio's Medusa
    tips:
      - Book a timed ticket; the first slots are the quietest
      - The Vasari Corridor needs its own reservation
    wikidata: Q51252
  - id: florence-accademia
    name: Accademia Gallery
    localName: Galleria dell'Accademia
    aliases:
      - Michelangelo's David
    category: museums
    kind: gallery
    lat: 43.7769
    lon: 11.2589
    address: Via Ricasoli 58/60
    visitMinutes: 75
    popularity: 5
    paid: true
    price: 20
    hours: 'Tu-Su 08:15-18:50; Jan 01,Dec 25 off'
    stepFree: full
    website: https://www.galleriaaccademiafirenze.it
    description: >-
      People come for Michelangelo's David, over five metres tall and carved in his twenties from a
      block that other sculptors had abandoned. No copy prepares you for it. The hall leading up to
      him is lined with the unfinished Prisoners, still half inside their marble. The rest,
      including gold-ground altarpieces, plaster casts and Medici musical instruments, takes about
      half an hour.
    highlights:
      - David
      - The unfinished Prisoners
    tips:
      - Reserve ahead, as the walk-up queue can last two hours
    wikidata: Q10855544
  - id: florence-ponte-vecchio
    name: Ponte Vecchio
    category: architecture
    kind: bridge
    lat: 43.7680
    lon: 11.2532
    address: Ponte Vecchio
    visitMinutes: 20
    popularity: 5
    paid: false
    hours: '24/7'
    stepFree: full
    description: >-
      Shops have hung over both sides of this bridge since it was rebuilt in 1345. They were
      butchers' until a grand duke, whose private corridor ran above, replaced them with goldsmiths
      in 1593, and jewellers occupy them still. It was the only bridge in Florence that the
      retreating German army left standing in 1944. The best view of it is from Ponte Santa
      Trinita, just downstream.
    highlights:
      - The river from the open middle arches
      - The old wooden shop shutters at night
    tips:
      - Cross early or late to avoid the crush
    wikidata: Q208633
  - id: florence-piazza-della-signoria
    name: Piazza della Signoria
    category: history
    kind: square
    lat: 43.7697
    lon: 11.2556
    address: Piazza della Signoria
    visitMinutes: 30
    popularity: 4
    paid: false
    hours: '24/7'
    stepFree: full
    description: >-
      Florence has done its politics in this L-shaped square for seven centuries, and a plaque in
      the paving marks where Savonarola was burnt in 1498. It doubles as a free sculpture gallery.
      A copy of David stands where the original did, next to Ammannati's Neptune fountain, while
      the arches of the Loggia dei Lanzi shelter original works by Cellini and Giambologna.
    highlights:
      - Cellini's bronze Perseus
      - Giambologna's Abduction of a Sabine Woman
    tips:
      - Come back after dark, when the statues are lit
    wikidata: Q849846
  - id: florence-palazzo-vecchio
    name: Palazzo Vecchio
    category: history
    kind: palace
    lat: 43.7694
    lon: 11.2561
    address: Piazza della Signoria
    visitMinutes: 90
    popularity: 4
    paid: true
    price: 18
    hours: 'Mo-We,Fr-Su 09:00-19:00; Th 09:00-14:00; Dec 25 off'
    stepFree: partial
    website: https://cultura.comune.fi.it
    description: >-
      The battlemented town hall was begun in 1299, and the mayor still works here. Cosimo I de'
      Medici made it his home and had Vasari cover the inside with paintings in his praise, above
      all in the enormous Hall of the Five Hundred. Upstairs are private apartments, a room of
      painted maps and Donatello's Judith. The tower has a close view of the cathedral.
    highlights:
      - The Hall of the Five Hundred
      - The Map Room
    tips:
      - The first courtyard is free; the tower is a separate ticket and closes in rain
    wikidata: Q271928
  - id: florence-piazzale-michelangelo
    name: Piazzale Michelangelo
    category: viewpoints
    kind: hill
    lat: 43.7629
    lon: 11.2652
    address: Piazzale Michelangelo
    visitMinutes: 40
    popularity: 5
    paid: false
    hours: '24/7'
    stepFree: partial
    description: >-
      The picture of Florence that everyone knows is taken from this terrace, laid out above the
      south bank in 1869. The dome, the tower of Palazzo Vecchio and the bridges of the Arno line
      up against the hills. The square itself is just paving, souvenir stalls and a bronze copy of
      David, and at sunset its steps fill with people and buskers.
    highlights:
      - Sunset behind Ponte Vecchio
      - The free rose garden just below
    tips:
      - Walk up from San Niccolò in 15 minutes, or take bus 12 or 13
    wikidata: Q1348158
  - id: florence-san-miniato-al-monte
    name: San Miniato al Monte
    category: architecture
    kind: church
    lat: 43.7595
    lon: 11.2650
    address: Via delle Porte Sante 34
    visitMinutes: 35
    popularity: 3
    paid: false
    hours: 'Mo-Su 09:30-13:00,15:00-19:00'
    stepFree: none
    description: >-
      Ten minutes above Piazzale Michelangelo stands a Romanesque abbey church begun in 1018, with
      a green and white marble front and a gold mosaic that catches the late sun. The dim interior
      has a raised choir, a forest of small columns in the crypt and a floor inlaid with the
      zodiac. Monks still live here, and the view from the forecourt is higher and calmer.
    highlights:
      - The zodiac pavement
      - The frescoed sacristy
    tips:
      - Ask at the monks' shop for the time of sung vespers
  - id: florence-santa-croce
    name: Basilica of Santa Croce
    localName: Basilica di Santa Croce
    category: architecture
    kind: church
    lat: 43.7685
    lon: 11.2627
    address: Piazza di Santa Croce 16
    visitMinutes: 70
    popularity: 4
    paid: true
    price: 10
    hours: 'Mo-Sa 09:30-17:30; Su 12:30-17:45; Jan 01,Dec 25,Dec 26 off'
    stepFree: full
    website: https://www.santacroceopera.it
    description: >-
      The Franciscans' great barn of a church is where Florence buried its famous men:
      Michelangelo, Galileo and Machiavelli lie along the nave, while Dante has only an empty
      monument. Chapels beside the altar were frescoed by Giotto and his pupils. The ticket
      includes the cloisters, Brunelleschi's calm grey and white Pazzi Chapel, and the Cimabue
      crucifix half destroyed by the flood of 1966.
    highlights:
      - The tombs of Michelangelo and Galileo
      - The Pazzi Chapel
    tips:
      - Cover shoulders and knees
    wikidata: Q51177
  - id: florence-pitti-palace
    name: Pitti Palace
    localName: Palazzo Pitti
    category: museums
    kind: palace
    lat: 43.7652
    lon: 11.2500
    address: Piazza de' Pitti 1
    visitMinutes: 120
    popularity: 4
    paid: true
    price: 16
    hours: 'Tu-Su 08:15-18:30; Jan 01,Dec 25 off'
    stepFree: full
    website: https://www.uffizi.it
    description: >-
      The Medici bought this massive stone palace from a rival banking family in the sixteenth
      century, and it later housed the king of Italy. Of its several museums the one to see is the
      Palatine Gallery, where Raphaels, Titians and Rubenses hang three deep on silk walls under
      frescoed ceilings. The same ticket covers nineteenth-century Italian painting and a museum of
      fashion.
    highlights:
      - Raphael's Madonna of the Chair
      - Pietro da Cortona's ceilings
    tips:
      - A combined ticket with the Boboli Gardens saves a little
    wikidata: Q29286
  - id: florence-boboli-gardens
    name: Boboli Gardens
    localName: Giardino di Boboli
    category: nature
    kind: garden
    lat: 43.7625
    lon: 11.2483
    wide: true
    address: Piazza de' Pitti 1
    visitMinutes: 90
    popularity: 4
    paid: true
    price: 10
    hours: 'Nov-Feb Mo-Su 08:15-16:30; Mar,Oct Mo-Su 08:15-17:30; Apr,May,Sep Mo-Su 08:15-18:30; Jun-Aug Mo-Su 08:15-19:10; Mo[1,-1] off; Jan 01,Dec 25 off'
    stepFree: partial
    website: https://www.uffizi.it
    description: >-
      The hillside behind the Pitti Palace was laid out for the Medici from 1550 and copied by
      courts all over Europe. Expect hedges, gravel, statues and long views rather than flowers.
      The main path climbs from an amphitheatre to a terrace facing olive groves, and a steep
      cypress avenue drops to an island fountain. Near the exit is a grotto dripping with
      artificial stalactites.
    highlights:
      - The Buontalenti Grotto
      - The cypress avenue and the Isolotto
    tips:
      - Paths are steep and often unshaded; bring water
  - id: florence-bargello
    name: Bargello Museum
    localName: Museo Nazionale del Bargello
    category: museums
    kind: museum
    lat: 43.7704
    lon: 11.2580
    address: Via del Proconsolo 4
    visitMinutes: 75
    popularity: 3
    paid: true
    price: 12
    hours: 'Tu-Su 08:15-18:50; Jan 01,Dec 25 off'
    stepFree: partial
    description: >-
      What the Uffizi is to painting, this thirteenth-century courthouse and prison is to
      Renaissance sculpture, with a fraction of the visitors. Michelangelo's tipsy Bacchus stands
      on the ground floor. Up the open courtyard stair are Donatello's bronze David and St George,
      and the two trial panels that Ghiberti and Brunelleschi entered in the 1401 contest for the
      Baptistery doors.
    highlights:
      - Donatello's bronze David
      - The two competition panels
    tips:
      - Hours change often, so check before an afternoon visit
    wikidata: Q388448
  - id: florence-medici-chapels
    name: Medici Chapels
    localName: Cappelle Medicee
    category: history
    kind: monument
    lat: 43.7752
    lon: 11.2531
    address: Piazza di Madonna degli Aldobrandini 6
    visitMinutes: 50
    popularity: 3
    paid: true
    price: 11
    hours: 'Tu-Su 08:15-18:50; Jan 01,Dec 25 off'
    stepFree: partial
    description: >-
      The family mausoleum at the back of San Lorenzo comes in two very different parts. The Chapel
      of the Princes is a huge, gloomy octagon lined with coloured marble and semi-precious stone.
      The New Sacristy is small, pale and designed by Michelangelo, who carved the reclining
      figures of Night, Day, Dawn and Dusk for two of the tombs before leaving Florence for good.
    highlights:
      - Michelangelo's Night and Day
      - Inlaid stone coats of arms of Tuscan towns
    tips:
      - The entrance and ticket are separate from the church; check the weekly closing day
    wikidata: Q1357573
  - id: florence-santa-maria-novella
    name: Santa Maria Novella
    localName: Basilica di Santa Maria Novella
    category: architecture
    kind: church
    lat: 43.7743
    lon: 11.2494
    address: Piazza di Santa Maria Novella 18
    visitMinutes: 60
    popularity: 3
    paid: true
    price: 7.5
    hours: 'Mo-Th,Sa 09:00-17:30; Fr 11:00-17:30; Su 13:00-17:30'
    stepFree: partial
    website: https://www.smn.it
    description: >-
      Across the road from the station, the Dominicans' church hides an exceptional set of frescoes
      behind Alberti's geometric marble front. Masaccio's Trinity was among the first paintings to
      use true perspective, and Ghirlandaio filled the main chapel with Bible scenes starring
      well-dressed Florentines of the 1480s. A crucifix by Giotto hangs over the nave, and the
      cloisters lead to the wholly painted Spanish Chapel.
    highlights:
      - Masaccio's Trinity
      - The Tornabuoni Chapel
    tips:
      - The friars' old pharmacy, now a perfume shop, is nearby on Via della Scala
    wikidata: Q51175
  - id: florence-brancacci-chapel
    name: Brancacci Chapel
    localName: Cappella Brancacci
    category: history
    kind: church
    lat: 43.7678
    lon: 11.2437
    address: Piazza del Carmine 14
    visitMinutes: 35
    popularity: 2
    paid: true
    price: 15
    hours: 'Mo,We-Sa 10:00-17:00; Su 13:00-17:00'
    description: >-
      In the 1420s Masaccio and Masolino began painting the life of St Peter in this small chapel
      of the Carmine church, and Filippino Lippi finished it sixty years later. Masaccio's solid,
      shadow-casting figures, above all Adam and Eve howling as they leave Eden, changed European
      painting; the young Michelangelo came here to copy them. Visits are short and timed, so
      reserve a place.
    wikidata: Q1996075
  - id: florence-mercato-centrale
    name: Mercato Centrale
    aliases:
      - Central Market
      - San Lorenzo Market
    category: food
    kind: market
    lat: 43.7766
    lon: 11.2532
    address: Piazza del Mercato Centrale
    visitMinutes: 60
    popularity: 4
    paid: false
    hours: 'Mo-Su 09:00-23:00'
    stepFree: full
    website: https://www.mercatocentrale.it
    description: >-
      This iron and glass hall of 1874 works on two levels. Downstairs is the traditional morning
      market, with butchers, cheese stalls and a counter that has long served boiled beef and tripe
      rolls. Upstairs is a noisy modern food court, open until late, where a group can each choose
      something different. The surrounding streets are filled with stalls selling leather of mixed
      quality.
    highlights:
      - A lampredotto roll, the Florentine tripe sandwich
      - Pecorino and fennel salami to take away
    tips:
      - The ground floor shuts in the early afternoon and on Sundays
  - id: florence-sant-ambrogio-market
    name: Sant'Ambrogio Market
    localName: Mercato di Sant'Ambrogio
    category: food
    kind: market
    lat: 43.7704
    lon: 11.2668
    address: Piazza Lorenzo Ghiberti
    visitMinutes: 50
    popularity: 2
    paid: false
    hours: 'Mo-Sa 07:00-14:00'
    stepFree: full
    description: >-
      Smaller than the central market and ten minutes east of the crowds, this is where many
      Florentines still do their shopping. Fruit, vegetables and cheap clothes are sold under the
      awnings outside; meat, fresh pasta and cheese are in the nineteenth-century hall. A simple
      trattoria among the stalls serves Tuscan soups and stews at shared tables, and a flea market
      stands across the street.
  - id: florence-santo-spirito
    name: Piazza Santo Spirito
    category: nightlife
    kind: bars
    lat: 43.7665
    lon: 11.2475
    address: Piazza Santo Spirito
    visitMinutes: 90
    popularity: 3
    paid: false
    hours: '18:00-01:00'
    evening: true
    stepFree: full
    description: >-
      The tree-lined square in front of Brunelleschi's blank-faced church is the evening meeting
      place of the Oltrarno, the craftsmen's side of the river. Bars and trattorias spread their
      tables around the fountain, and the crowd is a mix of neighbours, students and visitors. If
      it is full, walk five minutes west to Borgo San Frediano, which has the more ambitious
      cocktail bars.
    highlights:
      - A negroni, the cocktail invented in Florence
      - The bars of Borgo San Frediano
    tips:
      - Arrive before 19:00 for an outside table
  - id: florence-museo-galileo
    name: Galileo Museum
    localName: Museo Galileo
    category: family
    kind: science
    lat: 43.7677
    lon: 11.2560
    address: Piazza dei Giudici 1
    visitMinutes: 75
    popularity: 2
    paid: true
    price: 14
    hours: 'Mo,We-Su 09:30-18:00; Tu 09:30-13:00; Jan 01,Dec 25 off'
    stepFree: full
    website: https://www.museogalileo.it
    description: >-
      Just behind the Uffizi, the scientific instruments of the Medici and their successors make a
      good change from Madonnas. The collection includes Galileo's only two surviving telescopes,
      the lens through which he found the moons of Jupiter and, in a glass egg, his middle finger.
      There are also globes, a giant gilded model of the heavens and a few hands-on rooms for
      children.
    wikidata: Q1668196
  - id: florence-san-marco-museum
    name: San Marco Museum
    localName: Museo di San Marco
    category: museums
    kind: museum
    lat: 43.7782
    lon: 11.2592
    address: Piazza San Marco 3
    visitMinutes: 60
    popularity: 2
    paid: true
    price: 11
    hours: 'Tu-Su 08:30-13:50'
    stepFree: partial
    description: >-
      Fra Angelico was a friar in this Dominican convent, and in the 1440s he and his assistants
      painted a small, spare fresco in each of the dormitory cells. His Annunciation meets you at
      the top of the stairs. Further along are Michelozzo's columned library and the rooms of
      Savonarola, once the prior. It opens mornings only, and closes on some Sundays as well.
    wikidata: Q13453137
