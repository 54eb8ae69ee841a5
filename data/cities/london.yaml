id: london
name: London
countryCode: GB
lat: 51.5074
lon: -0.1278
timeZone: Europe/London
summary: Royal palaces, free national museums, theatres and markets fill a huge city that is best taken one district at a time.
signatureId: london-big-ben
roomPrices: { backpacker: 85, comfort: 200, luxury: 650 }
districts:
  - { name: Covent Garden, lat: 51.5125, lon: -0.1235 }
  - { name: Soho, lat: 51.5136, lon: -0.1340 }
  - { name: Westminster, lat: 51.4975, lon: -0.1350 }
  - { name: South Bank, lat: 51.5050, lon: -0.1120 }
  - { name: Bloomsbury, lat: 51.5220, lon: -0.1250 }
  - { name: South Kensington, lat: 51.4940, lon: -0.1750 }
  - { name: Shoreditch, lat: 51.5255, lon: -0.0790 }
  - { name: Mayfair, lat: 51.5100, lon: -0.1470 }
attractions:
  - id: london-big-ben
    name: Big Ben and the Houses of Parliament
    aliases: [Big Ben, Palace of Westminster]
    category: architecture
    kind: tower
    lat: 51.5007
    lon: -0.1246
    address: Parliament Square
    visitMinutes: 30
    popularity: 5
    paid: false
    hours: '24/7'
    stepFree: full
    website: https://www.parliament.uk
    description: >-
      After fire destroyed the old Palace of Westminster in 1834, Charles Barry and Augustus Pugin
      rebuilt it as a long Gothic front on the Thames. Big Ben is strictly the great bell inside
      the Elizabeth Tower, whose clock faces regained their original Prussian blue in a restoration
      completed in 2022. Most visitors are content with the outside, best seen from Westminster
      Bridge or the opposite bank as the hour strikes.
    highlights:
      - The view from the far end of Westminster Bridge
      - The statues of Churchill, Gandhi and Mandela in Parliament Square
    tips:
      - Looking is free; tours of Parliament and the tower are paid and sell out well ahead.
      - You can watch debates for free when Parliament is sitting.
    wikidata: Q41225
  - id: london-westminster-abbey
    name: Westminster Abbey
    category: history
    kind: church
    lat: 51.4994
    lon: -0.1274
    address: "20 Dean's Yard"
    visitMinutes: 100
    popularity: 5
    paid: true
    price: 31
    hours: 'Mo-Fr 09:30-15:30; Sa 09:00-15:00; Dec 24,Dec 25 off'
    stepFree: partial
    website: https://www.westminster-abbey.org
    description: >-
      Coronations have been held here since 1066, and the present Gothic church, begun by Henry III
      in 1245, is crammed with the nation's dead. Elizabeth I and Mary, Queen of Scots lie in
      opposite aisles of the Lady Chapel; Newton and Darwin are in the nave; Chaucer and Dickens in
      Poets' Corner. The ticket is dear and the aisles are crowded, but no other building holds so
      much English history.
    highlights:
      - The fan vault of Henry VII's Lady Chapel
      - The Coronation Chair
      - The Grave of the Unknown Warrior
    tips:
      - Sundays are for worship only, and special services close it at other times.
      - Choral evensong is free to attend.
    wikidata: Q5933
  - id: london-tower-of-london
    name: Tower of London
    aliases: [Crown Jewels]
    category: history
    kind: castle
    lat: 51.5082
    lon: -0.0762
    address: Tower Hill
    visitMinutes: 180
    popularity: 5
    paid: true
    price: 37
    hours: 'Mar-Oct Tu-Sa 09:00-17:30; Mar-Oct Su,Mo 10:00-17:30; Nov-Feb Tu-Sa 09:00-16:30; Nov-Feb Su,Mo 10:00-16:30; Jan 01,Dec 24-26 off'
    stepFree: partial
    website: https://www.hrp.org.uk
    description: >-
      William the Conqueror's keep stands inside two rings of walls that have enclosed a palace, a
      mint, a menagerie and a prison. Anne Boleyn was beheaded here, and other captives left their
      names carved in the Beauchamp Tower. The Crown Jewels, viewed from a moving walkway, are the
      real ones. Join a Yeoman Warder's talk for the bloodier stories, then walk the battlements
      and look for the ravens.
    highlights:
      - The Crown Jewels
      - Henry VIII's armour in the White Tower
      - The Yeoman Warders' tours, included in the ticket
    tips:
      - Arrive at opening and go straight to the jewels, before the queue forms.
    wikidata: Q62378
  - id: london-british-museum
    name: British Museum
    category: museums
    kind: museum
    lat: 51.5194
    lon: -0.1269
    address: Great Russell Street
    visitMinutes: 150
    popularity: 5
    paid: false
    hours: 'Mo-Th,Sa,Su 10:00-17:00; Fr 10:00-20:30; Dec 24-26 off'
    stepFree: full
    website: https://www.britishmuseum.org
    description: >-
      Founded in 1753, the museum covers human history from stone hand axes onwards, with many
      objects, the Parthenon sculptures and Benin bronzes among them, whose return is sought by the
      countries they came from. The galleries surround the glass-roofed Great Court. Egypt, Assyria
      and Greece are on the ground floor to the left; upstairs are the mummies and the treasures
      dug up in Britain. Choose a few rooms.
    highlights:
      - The Rosetta Stone
      - The Assyrian lion hunt reliefs
      - The Sutton Hoo helmet
    tips:
      - Reserve a free timed ticket, and leave luggage at your hotel.
      - Friday evenings are usually calmer.
    wikidata: Q6373
  - id: london-tower-bridge
    name: Tower Bridge
    category: architecture
    kind: bridge
    lat: 51.5056
    lon: -0.0753
    address: Tower Bridge Road
    visitMinutes: 60
    popularity: 5
    paid: true
    price: 18
    hours: 'Mo-Su 09:30-18:00; Dec 24-26 off'
    stepFree: full
    website: https://www.towerbridge.org.uk
    description: >-
      Completed in 1894, this is a steel machine dressed in Gothic stone to suit the castle next
      door. Its roadway still splits and rises for tall ships several hundred times a year. Walking
      across costs nothing at any hour. The ticket takes you up to the high walkways, where glass
      floors look down 42 metres on to the river, and then to the Victorian steam engines that once
      worked it.
    highlights:
      - The glass floors
      - The Victorian engine rooms
    tips:
      - The times of bridge lifts are published on the official site.
      - For photographs, go to Potters Fields on the south bank.
    wikidata: Q83125
  - id: london-buckingham-palace
    name: Buckingham Palace
    aliases: [Changing the Guard]
    category: history
    kind: palace
    lat: 51.5010
    lon: -0.1420
    address: The Mall
    visitMinutes: 45
    popularity: 5
    paid: false
    hours: '24/7'
    stepFree: full
    website: https://www.rct.uk
    description: >-
      The monarch's official London residence since Queen Victoria moved here in 1837 presents a
      rather plain stone front to the Mall, with the famous balcony at its centre. For most of the
      year you look through the railings at the sentries. Changing the Guard, with bands and
      bearskins, takes place on selected mornings, and the gilded State Rooms open to ticket
      holders from about July to September.
    highlights:
      - Changing the Guard at 11:00 on selected days
      - The view down the Mall from the Victoria Memorial
    tips:
      - Check the Household Division's calendar for the guard change and arrive 45 minutes early.
      - The outside is free; the State Rooms need booking.
    wikidata: Q42182
  - id: london-national-gallery
    name: National Gallery
    category: museums
    kind: gallery
    lat: 51.5089
    lon: -0.1283
    address: Trafalgar Square
    visitMinutes: 120
    popularity: 4
    paid: false
    hours: 'Mo-Th,Sa,Su 10:00-18:00; Fr 10:00-21:00; Jan 01,Dec 24-26 off'
    stepFree: full
    website: https://www.nationalgallery.org.uk
    description: >-
      The national collection of European painting is not huge, but almost every room holds
      something that you will recognise. It runs from gold-backed Italian altarpieces through Van
      Eyck, Leonardo, Titian and Rembrandt to Turner and the Impressionists. As entry is free and
      it stands in the very middle of London, you can drop in for a dozen pictures and come back
      another day for more.
    highlights:
      - Van Eyck's Arnolfini Portrait
      - Van Gogh's Sunflowers
      - Turner's The Fighting Temeraire
    tips:
      - The main entrance is in the Sainsbury Wing, to the left of the portico.
    wikidata: Q180788
  - id: london-st-pauls-cathedral
    name: St Paul's Cathedral
    category: architecture
    kind: church
    lat: 51.5138
    lon: -0.0984
    address: St Paul's Churchyard
    visitMinutes: 105
    popularity: 4
    paid: true
    price: 27
    hours: 'Mo,Tu,Th-Sa 08:30-16:30; We 10:00-16:30; Dec 25 off'
    stepFree: partial
    website: https://www.stpauls.co.uk
    description: >-
      Christopher Wren built St Paul's after the Great Fire of 1666, and its dome, which came
      through the Blitz, still holds its own among the office towers. The pale nave leads to a
      choir glittering with Victorian mosaics. Nelson, Wellington and Wren himself are buried in
      the crypt. If you can manage 528 steps, climb by way of the Whispering Gallery to the narrow
      Golden Gallery at the top.
    highlights:
      - The Whispering Gallery
      - The view from the Golden Gallery
      - Nelson's tomb
    tips:
      - There is no sightseeing on Sunday, but services are free.
  - id: london-london-eye
    name: London Eye
    category: viewpoints
    kind: funfair
    lat: 51.5033
    lon: -0.1197
    address: Riverside Building, County Hall
    visitMinutes: 60
    popularity: 4
    paid: true
    price: 33
    hours: 'Apr-Aug Mo-Su 10:00-20:30; Sep-Mar Mo-Su 11:00-18:00; Dec 25 off'
    stepFree: full
    website: https://www.londoneye.com
    description: >-
      Put up for the millennium as a temporary attraction, this 135-metre wheel has stayed on the
      South Bank ever since. Each of its 32 glass capsules takes half an hour to go round, moving
      so slowly that you step aboard while it turns. Other viewpoints are higher or cheaper, but
      none looks down so directly on Parliament, the royal parks and the bend of the river.
    highlights:
      - Big Ben from above
      - The city lights on a winter afternoon
    tips:
      - Online tickets cost less than those at the gate.
      - It usually shuts for maintenance for part of January.
    wikidata: Q160659
  - id: london-tate-modern
    name: Tate Modern
    category: museums
    kind: gallery
    lat: 51.5078
    lon: -0.0994
    address: Bankside
    visitMinutes: 105
    popularity: 4
    paid: false
    hours: 'Su-Th 10:00-18:00; Fr,Sa 10:00-21:00; Dec 24-26 off'
    stepFree: full
    website: https://www.tate.org.uk
    description: >-
      Bankside Power Station reopened in 2000 as Britain's gallery of international modern art. The
      Turbine Hall, a space as tall as a cathedral nave, is handed to one artist each year.
      Upstairs the free displays are arranged by theme, so that Picasso or Matisse may hang near a
      recent video from Brazil. The building is worth the visit even if much of the art leaves you
      cold.
    highlights:
      - The Turbine Hall commission
      - The concrete oil tanks in the basement
    tips:
      - Arrive from St Paul's over the Millennium Bridge.
      - Special exhibitions are paid.
    wikidata: Q193375
  - id: london-natural-history-museum
    name: Natural History Museum
    category: family
    kind: science
    lat: 51.4961
    lon: -0.1761
    address: Cromwell Road
    visitMinutes: 135
    popularity: 4
    paid: false
    hours: 'Mo-Su 10:00-17:50; Dec 24-26 off'
    stepFree: partial
    website: https://www.nhm.ac.uk
    description: >-
      A blue whale's skeleton dives from the ceiling of Alfred Waterhouse's terracotta hall of
      1881, where carved monkeys climb the arches. Children make for the dinosaurs, with their
      moving Tyrannosaurus, and for the earthquake simulator. Adults may prefer the old-fashioned
      mineral gallery upstairs and the small room of treasures, which includes an Archaeopteryx
      fossil. Gardens outside trace the history of life in rocks and plants.
    highlights:
      - Hope, the blue whale
      - The dinosaur gallery
      - The Treasures gallery
    tips:
      - Book a free slot in school holidays; the Exhibition Road door often has a shorter queue.
    wikidata: Q309388
  - id: london-victoria-and-albert-museum
    name: Victoria and Albert Museum
    aliases: [V&A]
    category: museums
    kind: museum
    lat: 51.4969
    lon: -0.1716
    address: Cromwell Road
    visitMinutes: 120
    popularity: 4
    paid: false
    hours: 'Mo-Th,Sa,Su 10:00-17:45; Fr 10:00-22:00; Dec 24-26 off'
    stepFree: full
    website: https://www.vam.ac.uk
    description: >-
      The V&A collects things that people have designed and made: carpets, jewels, dresses,
      ironwork, teapots and entire rooms. Its galleries run for miles and getting lost is part of
      the visit. Do not leave without seeing the Cast Courts, where Victorian plaster copies
      include Trajan's Column in two halves, or without a cup of tea in the tiled refreshment
      rooms, the first museum café in the world.
    highlights:
      - The Cast Courts
      - The Ardabil Carpet
      - The jewellery gallery
    tips:
      - Only some galleries stay open on Friday evening.
    wikidata: Q213322
  - id: london-science-museum
    name: Science Museum
    category: family
    kind: science
    lat: 51.4975
    lon: -0.1747
    address: Exhibition Road
    visitMinutes: 135
    popularity: 3
    paid: false
    hours: 'Mo-Su 10:00-18:00; Dec 24-26 off'
    stepFree: full
    website: https://www.sciencemuseum.org.uk
    description: >-
      The machines here are the originals: early steam engines, the locomotive Puffing Billy, the
      aircraft in which Alcock and Brown first flew the Atlantic non-stop, and the scorched command
      module of Apollo 10. Large medicine galleries occupy the first floor. Children who want to
      touch things will be happiest in Wonderlab, a paid floor of slides, lightning and live
      experiments, or in the free play area in the basement.
    highlights:
      - The Apollo 10 command module
      - The Flight gallery
      - Wonderlab
    tips:
      - Reserve free entry online; Wonderlab and the IMAX cost extra.
    wikidata: Q674773
  - id: london-borough-market
    name: Borough Market
    category: food
    kind: market
    lat: 51.5055
    lon: -0.0910
    address: '8 Southwark Street'
    visitMinutes: 60
    popularity: 4
    paid: false
    hours: 'Tu-Fr 10:00-17:00; Sa 09:00-17:00; Su 10:00-16:00; Jan 01,Dec 25,Dec 26 off'
    stepFree: full
    website: https://boroughmarket.org.uk
    description: >-
      Food has been sold at the south end of London Bridge for many centuries, and the present
      market spreads under green ironwork and railway viaducts beside Southwark Cathedral. Traders
      offer British farmhouse cheeses, oysters, bread, game and fruit, while a separate yard cooks
      lunch from around the world. Prices are high and seats are few, but the quality is good and
      many stalls hand out samples.
    highlights:
      - British cheese at Neal's Yard Dairy on Park Street
      - The hot food stalls of Borough Market Kitchen
    tips:
      - Come on a weekday before noon; Saturday is a crush.
  - id: london-covent-garden
    name: Covent Garden
    category: shopping
    kind: market
    lat: 51.5120
    lon: -0.1228
    wide: true
    address: The Piazza
    visitMinutes: 60
    popularity: 4
    paid: false
    hours: 'Mo-Su 10:00-23:00'
    stepFree: partial
    website: https://www.coventgarden.london
    description: >-
      London's fruit and vegetable market moved out in 1974, leaving a handsome hall of 1830 to be
      filled with shops, craft stalls and cafés. Jugglers and escape artists work the cobbles in
      front of St Paul's church, and classical musicians play in the sunken courtyard. The Royal
      Opera House takes up one corner. For smaller shops, walk north to Seven Dials and the painted
      courtyard of Neal's Yard.
    highlights:
      - Street performers on the West Piazza
      - Neal's Yard
    tips:
      - Walk from Leicester Square station to avoid the lift queues at Covent Garden.
      - Most shops shut by 20:00, and at 18:00 on Sunday.
    wikidata: Q55019
  - id: london-trafalgar-square
    name: Trafalgar Square
    category: history
    kind: square
    lat: 51.5081
    lon: -0.1281
    address: Trafalgar Square
    visitMinutes: 20
    popularity: 4
    paid: false
    hours: '24/7'
    stepFree: full
    description: >-
      Nelson stands on his column above four bronze lions, looking down Whitehall towards Big Ben.
      Named after his victory and death in 1805, the square is where London gathers to protest and
      celebrate, and road distances are measured from its southern edge. Three corner plinths carry
      a king and two generals; the fourth, left empty for over 150 years, is used for a changing
      series of contemporary sculptures.
    highlights:
      - Landseer's lions
      - The Fourth Plinth
      - The view from the National Gallery terrace
    tips:
      - The crypt of St Martin-in-the-Fields has a reasonably priced café.
    wikidata: Q129143
  - id: london-churchill-war-rooms
    name: Churchill War Rooms
    category: history
    kind: museum
    lat: 51.5022
    lon: -0.1293
    address: Clive Steps, King Charles Street
    visitMinutes: 110
    popularity: 3
    paid: true
    price: 33
    hours: 'Mo-Su 09:30-18:00; Dec 24-26 off'
    stepFree: full
    website: https://www.iwm.org.uk
    description: >-
      Britain's war was directed from this basement under Whitehall, and when the lights were
      switched off in August 1945 the main rooms were left as they stood. You file along narrow
      corridors past the Cabinet Room, the typists' desks, Churchill's bedroom and the Map Room,
      its charts still pricked with pinholes. A large museum halfway round covers his whole life,
      with recordings of the speeches.
    highlights:
      - The Map Room
      - The transatlantic telephone room, disguised as a lavatory
    tips:
      - Book a timed ticket; the audio guide is included.
  - id: london-st-jamess-park
    name: St James's Park
    category: nature
    kind: park
    lat: 51.5025
    lon: -0.1348
    wide: true
    address: The Mall and Birdcage Walk
    visitMinutes: 35
    popularity: 3
    paid: false
    hours: 'Mo-Su 05:00-24:00'
    stepFree: full
    website: https://www.royalparks.org.uk
    description: >-
      The most ornamental of the central royal parks fills the gap between Whitehall and Buckingham
      Palace, and makes the natural walk from one to the other. John Nash gave it its winding lake
      and paths in the 1820s. Pelicans have lived here since a Russian ambassador presented some in
      1664. From the bridge you see the palace one way, and turrets and the London Eye the other.
    highlights:
      - The view from the Blue Bridge
      - The pelicans near Duck Island
    tips:
      - The pelicans are usually fed at about 14:30.
  - id: london-hyde-park
    name: Hyde Park
    category: nature
    kind: park
    lat: 51.5073
    lon: -0.1657
    wide: true
    address: Between Knightsbridge and Bayswater Road
    visitMinutes: 75
    popularity: 4
    paid: false
    hours: 'Mo-Su 05:00-24:00'
    stepFree: full
    website: https://www.royalparks.org.uk
    description: >-
      Henry VIII took this land from the monks of Westminster for hunting, and together with
      Kensington Gardens it now forms some 250 hectares of grass and old trees. The Serpentine
      curves through the middle, with pedal boats and a lido in summer. Riders still exercise
      horses on Rotten Row, and on Sundays anyone with an opinion can air it at Speakers' Corner,
      near Marble Arch.
    highlights:
      - Boating on the Serpentine
      - The Diana Memorial Fountain
      - The rose garden in June
    tips:
      - The east side is fenced off for summer concerts and the Winter Wonderland fair.
  - id: london-kensington-palace
    name: Kensington Palace
    category: history
    kind: palace
    lat: 51.5053
    lon: -0.1883
    address: Kensington Gardens
    visitMinutes: 90
    popularity: 3
    paid: true
    price: 25
    hours: 'Mar-Oct Mo-Su 10:00-18:00; Nov-Feb We-Su 10:00-16:00; Dec 24-26 off'
    stepFree: full
    website: https://www.hrp.org.uk
    description: >-
      William III and Mary II had Wren enlarge a country house here in 1689, away from the damp of
      Whitehall, and it remains more homely than grand. Queen Victoria was born and strictly
      brought up in it, and Diana, Princess of Wales lived in the private part. Visitors see the
      Georgian state apartments, the rooms of Victoria's childhood and a changing exhibition, often
      of royal clothes.
    highlights:
      - William Kent's painted King's Staircase
      - Victoria's childhood rooms
      - Diana's statue in the Sunken Garden
    tips:
      - The Sunken Garden can be seen without a ticket.
    wikidata: Q207385
  - id: london-camden-market
    name: Camden Market
    category: shopping
    kind: market
    lat: 51.5414
    lon: -0.1464
    wide: true
    address: Camden Lock Place
    visitMinutes: 105
    popularity: 4
    paid: false
    hours: 'Mo-Su 10:00-19:00; Dec 25 off'
    stepFree: partial
    website: https://www.camdenmarket.com
    description: >-
      What began in 1974 as a few craft stalls beside a canal lock now sprawls through Victorian
      warehouses, railway arches and the stables of the horses that worked the goods yard. Vintage
      clothes, records, goth boots and plenty of tat are sold alongside dozens of street food
      counters. The punk days are long over, but teenagers love it, and the pubs nearby still put
      on bands every night.
    highlights:
      - The Stables and the Amy Winehouse statue
      - Food stalls by the lock
    tips:
      - Weekdays are much easier; leave along the towpath towards Regent's Park.
    wikidata: Q1028420
  - id: london-soho
    name: Soho
    aliases: [West End]
    category: nightlife
    kind: bars
    lat: 51.5133
    lon: -0.1318
    wide: true
    address: Old Compton Street and Dean Street
    visitMinutes: 120
    popularity: 4
    paid: false
    hours: 'Mo-Su 17:00-02:00'
    evening: true
    stepFree: partial
    description: >-
      This tight grid of streets behind the Shaftesbury Avenue theatres has housed Huguenots,
      Italians, strip clubs and the music business, and is still where central London goes out.
      Drinkers spill on to the pavement outside old pubs such as the French House. Old Compton
      Street is the heart of the gay scene, Ronnie Scott's has the jazz, and small restaurants of
      every kind fill the gaps between them.
    highlights:
      - Old Compton Street
      - Jazz at Ronnie Scott's
      - Carnaby Street and Kingly Court
    tips:
      - Many pubs shut by 23:30, and popular restaurants have queues by 19:00.
  - id: london-chinatown
    name: Chinatown
    category: food
    kind: restaurants
    lat: 51.5118
    lon: -0.1311
    wide: true
    address: Gerrard Street
    visitMinutes: 75
    popularity: 3
    paid: false
    hours: 'Mo-Su 12:00-23:00'
    stepFree: full
    website: https://chinatown.co.uk
    description: >-
      Red lanterns and ornamental gates mark out a few streets just north of Leicester Square,
      settled by restaurant owners from Hong Kong from the 1950s onwards. Cantonese roast duck
      still hangs in the windows, now joined by Sichuan hotpot, Malaysian noodles, bakeries and
      bubble tea. It is one of the few places in the West End for a quick, filling meal before or
      after the theatre.
    highlights:
      - Dim sum at lunchtime
      - The gate on Wardour Street
    tips:
      - Try Lisle Street as well as Gerrard Street, and check for a service charge.
  - id: london-piccadilly-circus
    name: Piccadilly Circus
    category: neighbourhoods
    kind: square
    lat: 51.5100
    lon: -0.1344
    address: Piccadilly Circus
    visitMinutes: 15
    popularity: 3
    paid: false
    hours: '24/7'
    stepFree: full
    description: >-
      Illuminated advertisements have hung over this junction since 1908, and are now one huge
      curved screen. The winged archer on the fountain, whom everyone calls Eros, commemorates the
      Victorian reformer Lord Shaftesbury. There is little to do except take a photograph, but it
      is the hinge of the West End: Regent Street sweeps off to one side, and the theatres and
      Leicester Square lie on the other.
    highlights:
      - The screens after dark
      - The curve of Regent Street
    tips:
      - Fortnum and Mason's food hall is five minutes west along Piccadilly.
    wikidata: Q215255
  - id: london-shakespeares-globe
    name: Shakespeare's Globe
    category: history
    kind: theatre
    lat: 51.5081
    lon: -0.0972
    address: '21 New Globe Walk'
    visitMinutes: 75
    popularity: 3
    paid: true
    price: 27
    hours: 'Mo-Su 10:00-16:00; Dec 24,Dec 25 off'
    stepFree: partial
    website: https://www.shakespearesglobe.com
    description: >-
      The American actor Sam Wanamaker campaigned for decades to rebuild Shakespeare's playhouse,
      and it opened in 1997 a couple of hundred metres from the original site. It is made of green
      oak, lime plaster and thatch, with a yard open to the sky. Guided tours explain how the
      theatre worked, but seeing a play is better: standing tickets in the summer season cost less
      than the tour.
    highlights:
      - The painted stage canopy
      - Standing in the yard for a play, from spring to October
    tips:
      - Tours run at set times and usually stop by midday when there is a matinée.
    wikidata: Q7725501
  - id: london-south-bank
    name: South Bank
    category: neighbourhoods
    kind: street
    lat: 51.5070
    lon: -0.1160
    wide: true
    address: The Queen's Walk
    visitMinutes: 60
    popularity: 4
    paid: false
    hours: '24/7'
    stepFree: full
    description: >-
      A traffic-free promenade follows the Thames from Westminster Bridge towards Tate Modern, with
      Parliament, Somerset House and St Paul's passing on the far shore. Along it stand the Royal
      Festival Hall, left from the Festival of Britain of 1951, and the concrete terraces of the
      National Theatre. Between them are buskers, skateboarders in a graffiti-covered undercroft,
      and tables of second-hand books sheltering under Waterloo Bridge.
    highlights:
      - The view from Waterloo Bridge
      - The book market
      - The riverside by the Oxo Tower
    tips:
      - The foyers of the Festival Hall and National Theatre are free, with seats and toilets.
  - id: london-sky-garden
    name: Sky Garden
    category: viewpoints
    kind: skyscraper
    lat: 51.5113
    lon: -0.0836
    address: '1 Sky Garden Walk, 20 Fenchurch Street'
    visitMinutes: 60
    popularity: 3
    paid: false
    hours: 'Mo-Fr 10:00-18:00; Sa,Su 11:00-21:00'
    stepFree: full
    website: https://skygarden.london
    description: >-
      The top three floors of the bulging office block known as the Walkie-Talkie form a glass hall
      planted with ferns and palms, open to the public as a condition of its planning permission.
      An outdoor terrace faces the Shard across the river, and stairs at the sides give views down
      on to the Tower of London and west to St Paul's. It feels like an airport lounge, but costs
      nothing.
    highlights:
      - The south-facing terrace
      - Tower Bridge from above
    tips:
      - Free tickets are released about three weeks ahead and go quickly.
      - If it is full, try the Garden at 120, further along Fenchurch Street.
  - id: london-the-shard
    name: The Shard
    aliases: [The View from The Shard]
    category: viewpoints
    kind: skyscraper
    lat: 51.5045
    lon: -0.0865
    address: '32 London Bridge Street'
    visitMinutes: 60
    popularity: 3
    paid: true
    price: 29
    hours: 'Mo-Su 11:00-19:00; Dec 25 off'
    stepFree: full
    website: https://www.theviewfromtheshard.com
    description: >-
      Renzo Piano's splinter of glass rises 310 metres above London Bridge station and is the
      tallest building in Britain. Two fast lifts reach viewing floors near the top, the upper one
      partly open to the weather. From this height the railways look like a model and the Thames
      can be followed for miles in both directions. It is worth the price only on a clear day.
    highlights:
      - The open-air deck on level 72
      - Sunset over Westminster
    tips:
      - Opening days and hours change through the year, so check before you go.
  - id: london-royal-observatory
    name: Royal Observatory Greenwich
    aliases: [Royal Observatory, Prime Meridian]
    category: museums
    kind: science
    lat: 51.4778
    lon: -0.0014
    address: Blackheath Avenue, Greenwich Park
    visitMinutes: 90
    popularity: 3
    paid: true
    price: 24
    hours: 'Mo-Su 10:00-17:00; Dec 24-26 off'
    stepFree: partial
    website: https://www.rmg.co.uk
    description: >-
      Charles II founded the observatory in 1675 to help sailors find their longitude, and the
      world's prime meridian has run through its courtyard since 1884. Everyone queues to stand
      astride the line. The real reward is inside Flamsteed House, where John Harrison's sea clocks
      show how the problem was solved. The hilltop outside gives a free view over the old naval
      college to Canary Wharf.
    highlights:
      - The Prime Meridian
      - Harrison's marine timekeepers
      - The view from the Wolfe statue
    tips:
      - Rebuilding has closed the planetarium and may affect other parts, so check first.
      - Come by river boat, and allow for a steep walk up.
    wikidata: Q192988
  - id: london-cutty-sark
    name: Cutty Sark
    category: history
    kind: boat
    lat: 51.4828
    lon: -0.0097
    address: King William Walk, Greenwich
    visitMinutes: 60
    popularity: 3
    paid: true
    price: 22
    hours: 'Mo-Su 10:00-17:00; Dec 24-26 off'
    stepFree: partial
    website: https://www.rmg.co.uk
    description: >-
      Launched on the Clyde in 1869 to race tea home from China, the Cutty Sark later set records
      carrying wool from Australia. She is the last tea clipper left, and sits in dry dock by
      Greenwich pier, restored after a fire in 2007. You can explore the hold, deck and cramped
      cabins, then walk underneath the gleaming hull, which has been raised three metres off the
      ground.
    highlights:
      - Standing beneath the keel
      - The collection of figureheads
    tips:
      - A joint ticket with the Royal Observatory saves money.
  - id: london-kew-gardens
    name: Kew Gardens
    aliases: ['Royal Botanic Gardens, Kew']
    category: nature
    kind: garden
    lat: 51.4787
    lon: -0.2956
    wide: true
    address: Kew Road, Richmond
    visitMinutes: 210
    popularity: 3
    paid: true
    price: 25
    hours: 'Apr-Sep Mo-Su 10:00-19:00; Mar,Oct Mo-Su 10:00-18:00; Nov-Jan Mo-Su 10:00-15:00; Feb Mo-Su 10:00-17:00; Dec 24,Dec 25 off'
    stepFree: full
    website: https://www.kew.org
    description: >-
      The Royal Botanic Gardens cover some 130 hectares beside the Thames in south-west London and
      hold one of the most varied plant collections on earth. Great Victorian glasshouses shelter
      palms and rare temperate trees, a walkway runs through the treetops, and an
      eighteenth-century pagoda closes one of the long vistas. Distances are considerable, so pick
      a half of the map. The glasshouses make it worthwhile even in winter.
    highlights:
      - The Temperate House
      - The Treetop Walkway
      - Marianne North's gallery of botanical paintings
    tips:
      - Take the District line to Kew Gardens; online and winter tickets are cheaper.
      - Restoration of the Palm House is planned from 2027, so check that it is open.
  - id: london-portobello-road
    name: Portobello Road Market
    aliases: [Notting Hill]
    category: shopping
    kind: market
    lat: 51.5152
    lon: -0.2045
    wide: true
    address: Portobello Road, Notting Hill
    visitMinutes: 105
    popularity: 3
    paid: false
    hours: 'Mo-Sa 09:00-18:00'
    stepFree: partial
    description: >-
      The market runs for about a mile through Notting Hill, changing as it goes. Silver, prints
      and antiques come first, in arcades at the southern end; then fruit and street food; then
      vintage clothes under the Westway flyover. Pastel terraces line the side streets. Only on
      Saturday is everything open, and on other weekdays you will find the shops but a thin
      scattering of stalls.
    highlights:
      - The antiques arcades on Saturday
      - Portuguese custard tarts on Golborne Road
    tips:
      - Arrive before 10:00 on Saturday, or choose Friday for vintage clothes.
  - id: london-brick-lane
    name: Brick Lane
    category: food
    kind: restaurants
    lat: 51.5219
    lon: -0.0717
    wide: true
    address: Brick Lane, Spitalfields
    visitMinutes: 90
    popularity: 3
    paid: false
    hours: 'Mo-Su 10:00-23:00'
    stepFree: partial
    description: >-
      Huguenot weavers, Jewish tailors and Bangladeshi families have each made this East End street
      their own; one building has been chapel, synagogue and mosque in turn. Curry houses and sweet
      shops fill the southern half. Further north are the vintage stalls of the old Truman Brewery,
      walls of street art and two rival bakeries selling salt beef beigels around the clock. Sunday
      is market day and much the liveliest.
    highlights:
      - A salt beef beigel
      - Georgian weavers' houses on Fournier Street
    tips:
      - Combine it with Old Spitalfields Market, five minutes' walk west.
    wikidata: Q1194528
  - id: london-shoreditch
    name: Shoreditch
    category: nightlife
    kind: bars
    lat: 51.5260
    lon: -0.0800
    wide: true
    address: Curtain Road and Rivington Street
    visitMinutes: 120
    popularity: 3
    paid: false
    hours: 'Mo-Su 18:00-02:00'
    evening: true
    stepFree: partial
    description: >-
      Artists moved into the empty furniture workshops north of the City in the 1990s, and bars
      followed them. The triangle between Old Street, Great Eastern Street and Shoreditch High
      Street now holds cocktail basements, roof terraces, pubs and clubs, with murals on most spare
      walls. Thursday brings the office crowd, and weekends are young and loud. For dinner first,
      try the Vietnamese restaurants of Kingsland Road.
    highlights:
      - Street art on Rivington Street
      - The bars around Hoxton Square
    tips:
      - Carry photo ID, as many doors ask for it whatever your age.
  - id: london-harrods
    name: Harrods
    category: shopping
    kind: shops
    lat: 51.4996
    lon: -0.1635
    address: '87-135 Brompton Road'
    visitMinutes: 50
    popularity: 3
    paid: false
    hours: 'Mo-Sa 10:00-21:00; Su 11:30-18:00; Dec 25 off'
    stepFree: full
    website: https://www.harrods.com
    description: >-
      A Victorian grocer's shop grew into this terracotta block in Knightsbridge, outlined at night
      by thousands of light bulbs. Most floors are given to luxury brands at prices meant for the
      very rich. The reason for anyone else to come is the Edwardian food halls, with their
      decorated tiles and displays of chocolate, tea and pastries, where a small tin makes an
      affordable souvenir.
    highlights:
      - The tiled food halls
      - The toy department
    tips:
      - Large bags and luggage are not allowed inside.
    wikidata: Q332474
  - id: london-british-library
    name: British Library
    category: museums
    kind: library
    lat: 51.5294
    lon: -0.1269
    address: '96 Euston Road'
    visitMinutes: 60
    popularity: 2
    paid: false
    hours: 'Mo-Th 09:30-20:00; Fr 09:30-18:00; Sa 09:30-17:00; Su 11:00-17:00; Jan 01,Dec 24-26 off'
    stepFree: full
    website: https://www.bl.uk
    description: >-
      The national library, in a red-brick building beside St Pancras station, keeps a free gallery
      of its treasures that needs no reader's pass. The selection changes, but usually includes
      Magna Carta, a Gutenberg Bible, Shakespeare's First Folio and Beatles lyrics scribbled on
      scraps of paper. George III's books rise through the middle of the building in a glass tower.
      It fills an hour before a train very well.
    wikidata: Q23308
  - id: london-sir-john-soanes-museum
    name: Sir John Soane's Museum
    category: museums
    kind: museum
    lat: 51.5170
    lon: -0.1175
    address: "13 Lincoln's Inn Fields"
    visitMinutes: 60
    popularity: 2
    paid: false
    hours: 'We-Su 10:00-17:00; Dec 24-26 off'
    stepFree: partial
    website: https://www.soane.org
    description: >-
      The architect of the Bank of England packed his house with antique fragments, models and
      paintings, then secured an Act of Parliament to keep it as it was at his death in 1837.
      Mirrors and coloured skylights confuse the small rooms. The sarcophagus of Pharaoh Seti I
      lies in the basement, and in the Picture Room attendants swing open the walls to reveal
      further layers of pictures.
  - id: london-hampstead-heath
    name: Hampstead Heath
    aliases: [Parliament Hill]
    category: nature
    kind: hill
    lat: 51.5608
    lon: -0.1629
    wide: true
    address: East Heath Road, Hampstead
    visitMinutes: 120
    popularity: 2
    paid: false
    hours: '24/7'
    stepFree: partial
    website: https://www.cityoflondon.gov.uk
    description: >-
      Six kilometres from Trafalgar Square, the Heath is 320 hectares of rough meadow, oak wood and
      muddy path that feel like open country. Parliament Hill, at the southern end, has a protected
      view of the City skyline. Hardy locals swim in the ponds all year. Walk north to Kenwood
      House, where a Rembrandt self-portrait and a Vermeer can be seen for free, and finish in a
      Hampstead pub.
